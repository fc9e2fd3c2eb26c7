import { listPendingEventIds } from '../../database/checklists';
import { runInBackground } from '../../services/backgroundTask';
import { createCircleDetailCache } from '../../services/circleDetails';
import { createLiveConnection } from '../../services/liveConnection';
import { createChecklistStore } from '../../services/sync/checklistStore';
import { createSyncEngine } from '../../services/sync/syncEngine';
import { createCatalogUpdater } from './catalogUpdater';
import { createOfflineCopies } from './offlineCopies';
import { getChecklistKey, getCircleDetailsKey, getPendingCountsKey } from './queryKeys';

/** @typedef {ReturnType<typeof createDataServices>} DataServices */

/**
 * Connects the services of one session to each other and to the query cache. `userId` and `token` are null
 * when signed out. Nothing runs until `startBackgroundSync`.
 */
export function createDataServices({ api, token, userId, adapters, deviceStorage, queryClient }) {
  const { catalogDatabase, userDatabase, catalogTaskQueues, clock, imageStore } = deviceStorage;
  const watcherCounts = new Map();
  const liveConnection = createLiveConnection({
    openSocket: adapters.openSocket,
    apiUrl: adapters.apiUrl,
    token,
  });
  const catalogUpdater = createCatalogUpdater({
    api,
    catalogDatabase,
    taskQueues: catalogTaskQueues,
    queryClient,
    onChange: (eventId) => runInBackground(handleCatalogChange(eventId)),
  });
  const circleDetailCache = createCircleDetailCache({
    api,
    catalogDatabase,
    userId,
    onBatch: publishCircleDetails,
  });
  const checklistStore = createChecklistStore({
    userDatabase,
    userId,
    clock,
    getCatalog: catalogUpdater.getCatalog,
    onChange: publishChecklist,
  });
  const syncEngine = createSyncEngine({
    api,
    store: checklistStore,
    clock,
    onSynced: (eventId) => runInBackground(updateCircleDetails(eventId)),
  });
  const offlineCopies = createOfflineCopies({
    userId,
    catalogDatabase,
    imageStore,
    queryClient,
    circleDetailCache,
    getCatalog: catalogUpdater.getCatalog,
    listCheckedCircleIds,
  });

  function publishChecklist(eventId, view) {
    queryClient.setQueryData(getChecklistKey(userId, eventId), view);
    queryClient.invalidateQueries({ queryKey: getPendingCountsKey(userId) });
  }

  function publishCircleDetails(eventId, details) {
    for (const detail of details) {
      queryClient.setQueriesData({ queryKey: [...getCircleDetailsKey(userId), eventId, detail.id] }, detail);
    }
  }

  async function listCheckedCircleIds(eventId, catalog = catalogUpdater.getCatalog(eventId)) {
    if (!userId || !catalog) return [];
    const { checksById } = await checklistStore.getView(eventId);
    return Object.values(checksById).flatMap(
      (check) => catalog.getEntry(check.participationId)?.circleId ?? [],
    );
  }

  /** Keeps the details of checked circles, and of those on screen, as current as the catalog. */
  async function updateCircleDetails(eventId) {
    const queryKey = [...getCircleDetailsKey(userId), eventId];
    const visibleDetails = queryClient.getQueriesData({ queryKey, type: 'active' });
    const visibleCircleIds = visibleDetails.flatMap(([, detail]) => detail?.id ?? []);
    const checkedCircleIds = await listCheckedCircleIds(eventId);

    await circleDetailCache.downloadStaleDetails(eventId, [...visibleCircleIds, ...checkedCircleIds]);
    runInBackground(circleDetailCache.downloadMissingMessages(eventId, checkedCircleIds));
    await offlineCopies.updateEvent(eventId);
  }

  /** A check keeps `withdrawnAt`, and stays off the route, until the first pull after its circle is reinstated. */
  async function syncReinstatedChecks(eventId) {
    const { checksById } = await checklistStore.getView(eventId);
    const catalog = catalogUpdater.getCatalog(eventId);
    const isReinstated = (check) => check.withdrawnAt && catalog?.getEntry(check.participationId);
    if (Object.values(checksById).some(isReinstated)) syncEngine.syncEvent(eventId);
  }

  async function handleCatalogChange(eventId) {
    if (userId) {
      await checklistStore.refreshView(eventId);
      await syncReinstatedChecks(eventId);
    }
    await updateCircleDetails(eventId);
  }

  function listWatchedEventIds() {
    return Array.from(watcherCounts.keys());
  }

  /** Syncs `eventId` and follows its live updates until every caller has called the returned function. */
  function watchEvent(eventId) {
    const watcherCount = watcherCounts.get(eventId) ?? 0;
    watcherCounts.set(eventId, watcherCount + 1);
    if (watcherCount === 0) {
      liveConnection.setEventIds(listWatchedEventIds());
      if (userId) syncEngine.syncEvent(eventId);
    }

    return function unwatchEvent() {
      watcherCounts.set(eventId, watcherCounts.get(eventId) - 1);
      if (watcherCounts.get(eventId) > 0) return;
      watcherCounts.delete(eventId);
      liveConnection.setEventIds(listWatchedEventIds());
    };
  }

  /** Syncs the events that are on screen or have queued edits. */
  async function syncActiveEvents() {
    if (!userId) return;
    const pendingEventIds = await listPendingEventIds(userDatabase, userId);
    const eventIds = new Set([...listWatchedEventIds(), ...pendingEventIds]);
    await Promise.all(Array.from(eventIds, syncEngine.syncEvent));
  }

  return {
    ...deviceStorage,
    documents: adapters.documents,
    api,
    userId,
    queryClient,
    liveConnection,
    catalogUpdater,
    circleDetailCache,
    checklistStore,
    syncEngine,
    offlineCopies,
    listWatchedEventIds,
    watchEvent,
    syncActiveEvents,
  };
}
