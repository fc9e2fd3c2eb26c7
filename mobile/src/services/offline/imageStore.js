import { ApiError } from '@meguri/common/api/errors';
import { sendWithInactivityTimeout } from '@meguri/common/api/inactivityTimeout';
import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import {
  deleteImageRows,
  insertPendingImages,
  listImageUrls,
  listPendingImageUrls,
  listSharedImageUrls,
  markImagesSaved,
  readImageTotals,
  readSavedStatuses,
} from '../../database/savedEvents';
import { DataError } from '../../utils/dataError';

/** Downloads leave this much storage free, so that checks can still be written. */
export const RESERVED_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;
/** Android runs 5 requests per host. Further ones would wait without progress and time out. */
const CONCURRENT_DOWNLOAD_COUNT = 4;
/** Files per transaction. At most this many are downloaded twice if the process is killed. */
const BATCH_SIZE = 48;

function getFileName(url) {
  return url.replace('/media/', '').replaceAll('/', '-');
}

/** Stores the images of saved events as files, and keeps their index in catalog.db consistent with them. */
export function createImageStore({ catalogDatabase, fileStorage, apiUrl }) {
  let openPromise = null;

  async function openDirectory() {
    try {
      await fileStorage.openDirectory();
      // A corrupt catalog.db is deleted, which leaves files that no row refers to.
      const statuses = await readSavedStatuses(catalogDatabase);
      if (Object.keys(statuses).length === 0) await fileStorage.deleteAllFiles();
    } catch (error) {
      openPromise = null;
      throw error;
    }
  }

  /** Must resolve before any other function is called. Further calls do nothing. */
  function openStore() {
    openPromise ??= openDirectory();
    return openPromise;
  }

  async function deleteImages(eventId, urls) {
    for (let start = 0; start < urls.length; start += BATCH_SIZE) {
      const batchUrls = urls.slice(start, start + BATCH_SIZE);
      const sharedUrls = await listSharedImageUrls(catalogDatabase, eventId, batchUrls);
      const unusedUrls = batchUrls.filter((url) => !sharedUrls.includes(url));
      await Promise.all(unusedUrls.map((url) => fileStorage.deleteFile(getFileName(url))));
      await deleteImageRows(catalogDatabase, eventId, batchUrls);
    }
  }

  /** Makes `urls` the event's images of `kind`: new ones are queued, and all others are deleted. */
  async function replaceImages(eventId, kind, urls) {
    const requiredUrls = new Set(urls);
    const knownUrls = new Set(await listImageUrls(catalogDatabase, eventId, kind));
    await deleteImages(
      eventId,
      Array.from(knownUrls).filter((url) => !requiredUrls.has(url)),
    );
    const newUrls = urls.filter((url) => !knownUrls.has(url));
    if (newUrls.length > 0) await insertPendingImages(catalogDatabase, eventId, kind, newUrls);
  }

  async function requireFreeSpace() {
    if ((await fileStorage.getFreeByteCount()) < RESERVED_BYTE_COUNT) throw new DataError('storage_full');
  }

  async function downloadImage(url, signal) {
    try {
      const download = { url: apiUrl + url, fileName: getFileName(url), signal };
      return { url, byteCount: await sendWithInactivityTimeout(fileStorage.downloadFile, download) };
    } catch (error) {
      // The native error has no code that tells a full disk from a lost connection.
      await requireFreeSpace();
      throw error instanceof ApiError ? error : new ApiError({ code: 'network', message: error.message });
    }
  }

  /** Records every finished file, also when another one fails. */
  async function downloadBatch(eventId, urls, signal) {
    const queue = [...urls];
    const images = [];
    async function runWorker() {
      while (queue.length > 0 && !signal.aborted) images.push(await downloadImage(queue.shift(), signal));
    }
    const outcomes = await Promise.allSettled(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
    await markImagesSaved(catalogDatabase, eventId, images);
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  }

  /** Downloads the queued images until `signal` aborts. `onProgress` is awaited before each batch. */
  async function downloadPendingImages(eventId, { signal, onProgress }) {
    const urls = await listPendingImageUrls(catalogDatabase, eventId);
    if (urls.length === 0) return;
    const { imageCount, savedCount } = await readImageTotals(catalogDatabase, eventId);
    for (let start = 0; start < urls.length && !signal.aborted; start += BATCH_SIZE) {
      await onProgress({ imageCount, savedCount: savedCount + start });
      await requireFreeSpace();
      await downloadBatch(eventId, urls.slice(start, start + BATCH_SIZE), signal);
    }
  }

  return {
    openStore,
    replaceImages,
    downloadPendingImages,
    deleteAllFiles: () => fileStorage.deleteAllFiles(),
    findImageUri: (url) => fileStorage.findFileUri(getFileName(url)),
  };
}
