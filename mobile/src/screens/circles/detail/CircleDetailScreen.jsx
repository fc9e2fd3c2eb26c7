import { useTranslation } from 'react-i18next';
import CatalogStatusView from '../../../components/CatalogStatusView';
import MissingRecordView from '../../../components/MissingRecordView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useCatalog } from '../../../hooks/useCatalog';
import CircleDetailView from './CircleDetailView';

/** Without `participationId`, as from a link, it shows the circle's first day. */
export default function CircleDetailScreen({ route }) {
  const { t } = useTranslation();
  const { eventId, circleId, participationId } = route.params;
  const { catalog, error, progress, refetch } = useCatalog(eventId);
  const entry = catalog?.getEntry(participationId ?? catalog.findCircleParticipationIds(circleId)[0]);

  if (entry) return <CircleDetailView catalog={catalog} entry={entry} />;
  return (
    <Screen>
      <ScreenHeader />
      {catalog ? (
        <MissingRecordView
          icon="slash"
          title={t('circleDetail.missingTitle')}
          message={t('circleDetail.missingMessage')}
        />
      ) : (
        <CatalogStatusView error={error} progress={progress} onRetry={refetch} />
      )}
    </Screen>
  );
}
