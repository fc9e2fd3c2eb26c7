import { getThumbnailUrl } from '@meguri/common/media';
import isDeepEqual from 'fast-deep-equal';
import {
  deleteSavedStatus,
  listProductImageUrls,
  readSavedStatuses,
  writeSavedStatus,
} from '../../database/savedEvents';
import { openStoredCatalog } from '../../services/catalog';
import { createEventTaskQueues } from '../../services/offline/eventTaskQueue';
import { getOfflineDownloadKey, getSavedStatusesKey } from './queryKeys';

/**
 * @typedef {object} DownloadState The current attempt at a pending download.
 * @property {{savedCount: number, imageCount: number}} [progress]
 * @property {Error} [error]
 */

function addThumbnailUrls(urls) {
  return urls.filter(Boolean).flatMap((url) => [url, getThumbnailUrl(url)]);
}

/** Keeps the offline copies of saved events complete: their cuts, and the details and products of checked circles. */
export function createOfflineCopies({
  userId,
  catalogDatabase,
  imageStore,
  queryClient,
  circleDetailCache,
  getCatalog,
  listCheckedCircleIds,
}) {
  const { getTaskQueue, abortAllTasks } = createEventTaskQueues();
  const queuedCatalogUrls = new Map();
  let isStopped = false;

  const statusesQuery = {
    queryKey: getSavedStatusesKey(),
    queryFn: async () => {
      await imageStore.openStore();
      return readSavedStatuses(catalogDatabase);
    },
    staleTime: Infinity,
    gcTime: Infinity,
  };

  async function listSavedEventIds() {
    return Object.keys(await queryClient.ensureQueryData(statusesQuery)).map(Number);
  }

  async function getStatus(eventId) {
    return (await queryClient.ensureQueryData(statusesQuery))[eventId];
  }

  async function publishStatuses() {
    queryClient.setQueryData(statusesQuery.queryKey, await readSavedStatuses(catalogDatabase));
  }

  async function setStatus(eventId, status) {
    if ((await getStatus(eventId)) === status) return;
    await writeSavedStatus(catalogDatabase, eventId, status);
    await publishStatuses();
  }

  /** @param {DownloadState} state */
  function publishDownloadState(eventId, state) {
    queryClient.setQueryData(getOfflineDownloadKey(eventId), state);
  }

  async function queueCatalogImages({ event, cutUrls }) {
    // Most catalog updates, such as a product selling out, change no image.
    const urls = [event.bannerUrl, cutUrls];
    if (isDeepEqual(urls, queuedCatalogUrls.get(event.id))) return;
    const thumbnailUrls = cutUrls.filter(Boolean).map(getThumbnailUrl);
    await imageStore.replaceImages(
      event.id,
      'catalog',
      addThumbnailUrls([event.bannerUrl]).concat(thumbnailUrls),
    );
    queuedCatalogUrls.set(event.id, urls);
  }

  async function queueProductImages(catalog) {
    const eventId = catalog.event.id;
    const circleIds = await listCheckedCircleIds(eventId, catalog);
    await circleDetailCache.downloadStaleDetails(eventId, circleIds);
    const urls = await listProductImageUrls(catalogDatabase, { userId, eventId }, circleIds);
    await imageStore.replaceImages(eventId, 'product', addThumbnailUrls(urls));
  }

  async function downloadCopy(eventId, signal) {
    const catalog = getCatalog(eventId) ?? (await openStoredCatalog(catalogDatabase, eventId))?.catalog;
    if (!catalog) return;
    await queueCatalogImages(catalog);
    await queueProductImages(catalog);
    await imageStore.downloadPendingImages(eventId, {
      signal,
      async onProgress(progress) {
        publishDownloadState(eventId, { progress });
        await setStatus(eventId, 'pending');
      },
    });
    if (!signal.aborted) await setStatus(eventId, 'complete');
  }

  /** Downloads what a saved event lacks. A failure becomes its `DownloadState`, and the next call continues. */
  async function updateEvent(eventId) {
    if (isStopped) return;
    await getTaskQueue(eventId).enqueueUpdate(async (signal) => {
      const status = await getStatus(eventId);
      if (!status || status === 'paused') return;
      try {
        await downloadCopy(eventId, signal);
        publishDownloadState(eventId, {});
      } catch (error) {
        const progress = queryClient.getQueryData(getOfflineDownloadKey(eventId))?.progress;
        publishDownloadState(eventId, signal.aborted ? {} : { progress, error });
      }
    });
  }

  async function resumePendingEvents() {
    for (const eventId of await listSavedEventIds()) {
      if ((await getStatus(eventId)) === 'pending') await updateEvent(eventId);
    }
  }

  /** Starts or resumes the download, and resolves when that attempt ends. */
  async function saveEvent(eventId) {
    await getTaskQueue(eventId).runPreemptingTask(() => setStatus(eventId, 'pending'));
    publishDownloadState(eventId, {});
    await updateEvent(eventId);
  }

  /** Stops the download until `saveEvent`, and keeps its files. A failure becomes its `DownloadState`. */
  function pauseEvent(eventId) {
    return getTaskQueue(eventId).runPreemptingTask(() =>
      setStatus(eventId, 'paused').catch((error) => publishDownloadState(eventId, { error })),
    );
  }

  function removeEvent(eventId) {
    return getTaskQueue(eventId).runPreemptingTask(async () => {
      if (!(await getStatus(eventId))) return;
      // An interrupted removal must not appear as a complete copy. On a full disk, files must be deleted first.
      await setStatus(eventId, 'paused').catch((error) => {
        if (error.code !== 'storage_full') throw error;
      });
      queuedCatalogUrls.delete(eventId);
      await imageStore.replaceImages(eventId, 'product', []);
      await imageStore.replaceImages(eventId, 'catalog', []);
      await deleteSavedStatus(catalogDatabase, eventId);
      await publishStatuses();
    });
  }

  /** Product images can be adult content, so they never outlive the circle details that listed them. */
  async function eraseProductImages() {
    for (const eventId of await listSavedEventIds()) {
      await getTaskQueue(eventId).runPreemptingTask(async () => {
        if ((await getStatus(eventId)) === 'complete') await setStatus(eventId, 'pending');
        await imageStore.replaceImages(eventId, 'product', []);
      });
    }
  }

  /** Deletes catalog.db and every image file. It works on a full disk. Call `stopDownloads` first. */
  async function eraseAllDownloads() {
    await imageStore.deleteAllFiles();
    await catalogDatabase.deleteFile();
  }

  /** Call it after a deletion of catalog.db, which held the statuses and the index of the image files. */
  async function discardCopies() {
    abortAllTasks();
    queuedCatalogUrls.clear();
    queryClient.setQueryData(statusesQuery.queryKey, {});
    await imageStore.deleteAllFiles();
  }

  function startDownloads() {
    isStopped = false;
  }

  function stopDownloads() {
    isStopped = true;
    abortAllTasks();
  }

  return {
    statusesQuery,
    saveEvent,
    pauseEvent,
    removeEvent,
    updateEvent,
    resumePendingEvents,
    eraseProductImages,
    eraseAllDownloads,
    discardCopies,
    startDownloads,
    stopDownloads,
  };
}
