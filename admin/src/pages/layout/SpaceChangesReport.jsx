import { useTranslation } from 'react-i18next';
import CountList from '../../components/CountList';
import ParticipationPreviewTable from '../../components/ParticipationPreviewTable';

/** Returns the confirmation that allows a layout change to take spaces from circles, if it does. */
export function getDisplacementConfirmation({ changes }, t) {
  const count = changes.displacedCircles.length;
  return count > 0 && t('common.confirmDisplacement', { count });
}

/** @param {{changes: import('@meguri/common/schema').SpaceChanges}} props */
export default function SpaceChangesReport({ changes }) {
  const { t } = useTranslation();
  return (
    <>
      <CountList
        items={[
          { labelKey: 'layout.addedSpaces', count: changes.addedCount },
          { labelKey: 'layout.movedSpaces', count: changes.movedCount },
          { labelKey: 'layout.removedSpaces', count: changes.removedCount, isWarning: true },
        ]}
      />
      <ParticipationPreviewTable
        label={t('common.displacedCircles')}
        participations={changes.displacedCircles}
      />
    </>
  );
}
