import { deleteCatalog } from '../../database/catalogs';
import { downloadCatalog, openStoredCatalog } from '../../services/catalog';
import { getCatalogKey, getCatalogProgressKey, getCatalogsKey, getProductsKey } from './queryKeys';
import { restartRefresh } from './restartRefresh';

/** Every phone in a hall gets a live update at once. A random delay spreads their requests and merges bursts. */
const MAX_REFRESH_DELAY_MS = 2000;

/** Keeps the open catalogs in the query cache current. */
export function createCatalogUpdater({ api, catalogDatabase, taskQueues, queryClient, onChange }) {
  const refreshTimers = new Map();

  /** @returns {import('../../services/catalog').OpenCatalog | null | undefined} */
  function getOpenCatalog(eventId) {
    return queryClient.getQueryData(getCatalogKey(eventId));
  }

  function publishCatalog(eventId, openCatalog) {
    queryClient.setQueryData(getCatalogKey(eventId), openCatalog);
    queryClient.invalidateQueries({ queryKey: getProductsKey(eventId) });
    onChange(eventId);
  }

  async function loadCatalog(eventId) {
    const openCatalog = await openStoredCatalog(catalogDatabase, eventId);
    if (openCatalog) publishCatalog(eventId, openCatalog);
    return openCatalog;
  }

  async function refreshCatalog(eventId, signal) {
    const current = getOpenCatalog(eventId);
    const setProgress = (fraction) => queryClient.setQueryData(getCatalogProgressKey(eventId), fraction);
    try {
      const options = { current, signal, onProgress: current ? undefined : setProgress };
      publishCatalog(eventId, await downloadCatalog(api, catalogDatabase, eventId, options));
    } finally {
      setProgress(null);
    }
  }

  /** Downloads of one event run one at a time, because each delta applies to the result of the previous one. */
  function updateCatalog(eventId) {
    return taskQueues.getTaskQueue(eventId).enqueueUpdate((signal) => refreshCatalog(eventId, signal));
  }

  /** Aborts the event's download first, which would otherwise store the catalog again. */
  async function removeCatalog(eventId) {
    await taskQueues.getTaskQueue(eventId).runPreemptingTask(() => deleteCatalog(catalogDatabase, eventId));
    queryClient.removeQueries({ queryKey: getCatalogKey(eventId), type: 'inactive' });
    // This affects only a screen that opened the event during its removal, and that needs the deleted rows.
    scheduleRefresh(eventId);
  }

  function evictInactiveCatalogs() {
    queryClient.removeQueries({ queryKey: getCatalogsKey(), type: 'inactive' });
  }

  function scheduleRefresh(eventId) {
    if (refreshTimers.has(eventId)) return;
    const timer = setTimeout(() => {
      refreshTimers.delete(eventId);
      restartRefresh(queryClient, getCatalogKey(eventId));
    }, Math.random() * MAX_REFRESH_DELAY_MS);
    refreshTimers.set(eventId, timer);
  }

  function cancelScheduledRefreshes() {
    for (const timer of refreshTimers.values()) clearTimeout(timer);
    refreshTimers.clear();
  }

  return {
    getCatalog: (eventId) => getOpenCatalog(eventId)?.catalog,
    loadCatalog,
    updateCatalog,
    removeCatalog,
    evictInactiveCatalogs,
    scheduleRefresh,
    cancelScheduledRefreshes,
  };
}
