import CatalogStatusView from '../../components/CatalogStatusView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useEventId } from '../../context/EventIdContext';
import { useCatalog } from '../../hooks/useCatalog';
import { useEvent } from '../../hooks/useEvents';
import CircleBrowser from './CircleBrowser';

export default function CirclesScreen() {
  const eventId = useEventId();
  const event = useEvent(eventId);
  const { catalog, error, progress, savedAt, refetch } = useCatalog(eventId);

  if (!catalog) {
    return (
      <Screen>
        <ScreenHeader title={event?.name} />
        <CatalogStatusView error={error} progress={progress} onRetry={refetch} />
      </Screen>
    );
  }
  return <CircleBrowser catalog={catalog} savedAt={savedAt} refreshError={error} onRefresh={refetch} />;
}
