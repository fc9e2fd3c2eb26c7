import { useTranslation } from 'react-i18next';
import CountList from '../../components/CountList';
import ParticipationPreviewTable from '../../components/ParticipationPreviewTable';

/** @param {{report: import('@meguri/common/schema').PlacementReport}} props */
export default function PlacementReport({ report: { changedPlacements, unplacedCount } }) {
  const { t } = useTranslation();
  return (
    <>
      <CountList
        items={[
          { labelKey: 'placement.changed', count: changedPlacements.length },
          { labelKey: 'placement.leftUnplaced', count: unplacedCount, isWarning: true },
        ]}
      />
      <ParticipationPreviewTable label={t('placement.newSpaces')} participations={changedPlacements} />
    </>
  );
}
