import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChecklistStatusView from '../../components/ChecklistStatusView';
import EmptyView from '../../components/EmptyView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useEventId } from '../../context/EventIdContext';
import { useCatalog } from '../../hooks/useCatalog';
import { useChecklistError } from '../../hooks/useChecklist';
import { useChecks } from '../../hooks/useChecks';
import EventMap from './EventMap';

const NO_CHECKS = [];

/** Empty instead of undefined while a sign-in loads the checks, so the map keeps its hall, zoom and selection. */
function useMapChecks(eventId) {
  const checks = useChecks(eventId);
  const { error } = useChecklistError(eventId);
  const [hasLoaded, setHasLoaded] = useState(false);
  if (checks && !hasLoaded) setHasLoaded(true);

  const isReloading = hasLoaded && !checks && !error;
  return isReloading ? NO_CHECKS : checks;
}

export default function MapScreen({ navigation }) {
  const { t } = useTranslation();
  const eventId = useEventId();
  const { catalog } = useCatalog(eventId);
  const checks = useMapChecks(eventId);
  const isLoaded = catalog && checks;

  if (isLoaded && catalog.halls.length > 0) return <EventMap catalog={catalog} checks={checks} />;
  return (
    <Screen>
      <ScreenHeader title={t('tabs.map')} subtitle={catalog?.event.name} />
      {isLoaded ? (
        <EmptyView
          icon="map"
          title={t('map.noLayoutTitle')}
          message={t('map.noLayoutMessage')}
          actionLabel={t('map.browseCircles')}
          onAction={() => navigation.navigate('Circles')}
        />
      ) : (
        <ChecklistStatusView eventId={eventId} />
      )}
    </Screen>
  );
}
