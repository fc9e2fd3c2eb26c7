import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CountList from '../../components/CountList';
import DryRunDialog from '../../components/dialogs/DryRunDialog';
import Checkbox from '../../components/forms/Checkbox';
import Notice from '../../components/Notice';
import { useCurrentEvent } from '../../hooks/useEvents';
import { publishPlacements } from '../../services/placements';

export default function PublicationDialog({ onClose }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const [includeUnplaced, setIncludeUnplaced] = useState(false);
  const hasChanges = ({ publishedCount, mailedCircleCount }) => publishedCount + mailedCircleCount > 0;

  function renderReport(report) {
    return (
      <>
        <CountList
          items={[
            { labelKey: 'placement.enteringCatalog', count: report.publishedCount },
            { labelKey: 'placement.mailed', count: report.mailedCircleCount },
            { labelKey: 'placement.leftUnplaced', count: report.unplacedCount, isWarning: true },
          ]}
        />
        {report.unplacedCount > 0 && (
          <Checkbox
            label={t('placement.includeUnplaced')}
            checked={includeUnplaced}
            onChange={() => setIncludeUnplaced(!includeUnplaced)}
          />
        )}
        {!hasChanges(report) && <Notice>{t('placement.nothingToPublish')}</Notice>}
      </>
    );
  }

  return (
    <DryRunDialog
      title={t('placement.publish')}
      description={t('placement.publishDescription')}
      input={{ includeUnplaced }}
      sendRequest={(api, params) => publishPlacements(api, event.id, { includeUnplaced }, params)}
      renderReport={renderReport}
      canApply={hasChanges}
      submitLabel={t('placement.publishAndMail')}
      successMessage={t('placement.published')}
      onClose={onClose}
    />
  );
}
