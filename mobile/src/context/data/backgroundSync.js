import { focusManager, onlineManager } from '@tanstack/react-query';
import { runInBackground } from '../../services/backgroundTask';
import { LIVE_CONNECTED } from '../../services/liveConnection';
import { getEventsKey } from './queryKeys';
import { restartRefresh } from './restartRefresh';

/**
 * Syncs now, on reconnect, on returning to the foreground and on live updates.
 * @param {import('./createDataServices').DataServices} services
 * @returns {() => void} A function that stops all of it.
 */
export function startBackgroundSync(services) {
  const { liveConnection, catalogDatabase, catalogUpdater, syncEngine, offlineCopies, queryClient } =
    services;

  function setActive(isActive) {
    // A socket can stay half open after a network change, so it is replaced even if it reports no error.
    liveConnection.closeConnection();
    if (!isActive) return;
    liveConnection.openConnection();
    runInBackground(services.syncActiveEvents());
    runInBackground(offlineCopies.resumePendingEvents());
  }

  function recoverMissedUpdates() {
    services.listWatchedEventIds().forEach(catalogUpdater.scheduleRefresh);
    runInBackground(services.syncActiveEvents());
    runInBackground(offlineCopies.resumePendingEvents());
  }

  /** A catalog in memory reads its products from catalog.db, so it is evicted, or downloaded again if it is open. */
  function handleCatalogFileDeletion() {
    catalogUpdater.evictInactiveCatalogs();
    services.listWatchedEventIds().forEach(catalogUpdater.scheduleRefresh);
    // Without a stored event list, an offline launch could open no event.
    restartRefresh(queryClient, getEventsKey());
    runInBackground(offlineCopies.discardCopies());
  }

  const listenerRemovers = [
    catalogDatabase.addDeletionListener(handleCatalogFileDeletion),
    liveConnection.addListener(LIVE_CONNECTED, recoverMissedUpdates),
    liveConnection.addListener('catalog', ({ eventId }) => catalogUpdater.scheduleRefresh(eventId)),
    liveConnection.addListener('checks', ({ eventId }) => syncEngine.syncEvent(eventId)),
    focusManager.subscribe(setActive),
    // NetInfo is only a hint, so a report of being offline stops nothing.
    onlineManager.subscribe((isOnline) => isOnline && setActive(true)),
  ];
  syncEngine.startSync();
  offlineCopies.startDownloads();
  setActive(true);

  return function stopBackgroundSync() {
    listenerRemovers.forEach((removeListener) => removeListener());
    liveConnection.closeConnection();
    catalogUpdater.cancelScheduledRefreshes();
    syncEngine.stopSync();
    offlineCopies.stopDownloads();
  };
}
