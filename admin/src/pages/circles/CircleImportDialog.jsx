import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ImportDialog from '../../components/dialogs/ImportDialog';
import { useCurrentEvent } from '../../hooks/useEvents';
import { importCircles } from '../../services/circles';
import { isWorkbook } from '../../services/uploads';
import CircleListReport from './CircleListReport';

export default function CircleImportDialog({ onClose }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const [upload, setUpload] = useState(null);
  const [renamedIds, setRenamedIds] = useState([]);

  function changeUpload(newUpload) {
    setUpload(newUpload);
    setRenamedIds([]);
  }

  async function sendRequest(api, params, isConfirmed) {
    const confirmedRenames = renamedIds.join(',') || undefined;
    const report = await importCircles(api, event.id, upload, {
      ...params,
      allowWithdrawals: isConfirmed,
      confirmedRenames,
    });
    // A report stays on screen while the next one loads, so it can be older than `renamedIds`.
    return { ...report, sentRenamedIds: renamedIds };
  }

  function getConfirmation({ withdrawals, clearedPlacements }) {
    const count = withdrawals.length;
    const clearedCount = clearedPlacements.length;
    if (clearedCount === 0) return count > 0 && t('circles.confirmWithdrawals', { count });
    if (count === 0) return t('common.confirmDisplacement', { count: clearedCount });
    return t('circles.confirmWithdrawalsAndClearedPlacements', { count, clearedCount });
  }

  return (
    <ImportDialog
      kind="circles"
      upload={upload}
      onUploadChange={changeUpload}
      options={{ renamedIds }}
      sendRequest={sendRequest}
      getConfirmation={getConfirmation}
      renderReport={(report) => (
        <CircleListReport
          report={report}
          hasEncoding={!isWorkbook(upload)}
          renamedIds={renamedIds}
          onRenamedIdsChange={setRenamedIds}
        />
      )}
      onClose={onClose}
    />
  );
}
