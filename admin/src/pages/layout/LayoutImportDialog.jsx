import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ImportDialog from '../../components/dialogs/ImportDialog';
import Checkbox from '../../components/forms/Checkbox';
import { useCurrentEvent } from '../../hooks/useEvents';
import { importLayout } from '../../services/layouts';
import { findNewestHall } from '../../utils/layout';
import LayoutPreview from './LayoutPreview';
import SpaceChangesReport, { getDisplacementConfirmation } from './SpaceChangesReport';

export default function LayoutImportDialog({ onClose }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const [upload, setUpload] = useState(null);
  const [removeOtherHalls, setRemoveOtherHalls] = useState(false);
  return (
    <ImportDialog
      kind="layout"
      upload={upload}
      onUploadChange={setUpload}
      options={{ removeOtherHalls }}
      sendRequest={(api, params, isConfirmed) =>
        importLayout(api, event.id, upload, { ...params, removeOtherHalls, allowDisplacement: isConfirmed })
      }
      getConfirmation={(report) => getDisplacementConfirmation(report, t)}
      renderReport={({ changes, layout }) => (
        <>
          <SpaceChangesReport changes={changes} />
          <LayoutPreview layout={layout} preferredHall={findNewestHall(layout)} />
        </>
      )}
      onClose={onClose}
    >
      <Checkbox
        label={t('layout.removeOtherHalls')}
        checked={removeOtherHalls}
        onChange={() => setRemoveOtherHalls(!removeOtherHalls)}
      />
    </ImportDialog>
  );
}
