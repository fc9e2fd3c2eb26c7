import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyView from '../../components/EmptyView';
import ErrorView from '../../components/ErrorView';
import ListSkeleton from '../../components/ListSkeleton';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenHeader from '../../components/ScreenHeader';
import { useRemoveSavedEvent, useSavedEvents } from '../../hooks/useSavedEvents';
import { formatByteCount } from '../../utils/byteCount';
import SavedEventRow from './SavedEventRow';

const CATALOG_ROUTE_NAMES = ['Event', 'CircleDetail', 'SampleViewer'];

/** A mounted screen would download the catalog of `eventId` again after its removal. */
function closeCatalogScreens(navigation, eventId) {
  navigation.dispatch((state) => {
    const routes = state.routes.filter(
      ({ name, params }) => !CATALOG_ROUTE_NAMES.includes(name) || params.eventId !== eventId,
    );
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

export default function SavedEventsScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: savedEvents, error, refetch } = useSavedEvents();
  const removal = useRemoveSavedEvent();
  const [selectedEvent, setSelectedEvent] = useState(null);

  function closeSheet() {
    setSelectedEvent(null);
    removal.reset();
  }

  function removeSelectedEvent() {
    closeCatalogScreens(navigation, selectedEvent.eventId);
    removal.mutate(selectedEvent.eventId, { onSuccess: closeSheet });
  }

  function renderState() {
    if (!savedEvents && error) return <ErrorView error={error} onRetry={refetch} />;
    if (!savedEvents) return <ListSkeleton rowCount={3} imageWidth={64} imageHeight={64} />;
    if (savedEvents.length === 0) {
      return (
        <EmptyView
          icon="download"
          title={t('savedEvents.emptyTitle')}
          message={t('savedEvents.emptyMessage')}
          actionLabel={t('savedEvents.browse')}
          onAction={() => navigation.popTo('Home', { screen: 'Events' })}
        />
      );
    }
    const totalByteCount = savedEvents.reduce((sum, savedEvent) => sum + savedEvent.byteCount, 0);
    return (
      <ScreenContent>
        <Panel>
          <AppText variant="title">{formatByteCount(totalByteCount)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('savedEvents.totalHint')}
          </AppText>
        </Panel>
        {savedEvents.map((savedEvent) => (
          <SavedEventRow
            key={savedEvent.eventId}
            savedEvent={savedEvent}
            onRemove={() => setSelectedEvent(savedEvent)}
          />
        ))}
      </ScreenContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('savedEvents.title')} />
      {renderState()}
      {selectedEvent && (
        <ConfirmSheet
          isVisible
          title={t('savedEvents.removeTitle', { name: selectedEvent.eventName })}
          message={t('savedEvents.removeMessage', { size: formatByteCount(selectedEvent.byteCount) })}
          confirmLabel={t('savedEvents.remove')}
          isLoading={removal.isPending}
          error={removal.error}
          onConfirm={removeSelectedEvent}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
