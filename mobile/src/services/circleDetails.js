import { Mutex } from 'async-mutex';
import { HttpStatusCode } from 'axios';
import {
  deleteCircleDetails,
  listFreshCircleIds,
  readCircleDetail,
  replaceCircleDetails,
} from '../database/circleDetails';
import { listCircleIdsWithMessagePage, saveCircleMessages } from '../database/circleMessages';
import { fetchCircleMessages } from './messages';
import { requireArrays } from './responseBody';

/** @typedef {import('@meguri/common/schema').CircleDetail} CircleDetail */

const MAX_CIRCLES_PER_REQUEST = 100;
/** Messages take one request per circle. A later call continues with the remaining circles. */
const MAX_MESSAGE_REQUEST_COUNT = 100;

/** Downloads and stores circle details and messages as the viewer `userId`, which is null when signed out. */
export function createCircleDetailCache({ api, catalogDatabase, userId }) {
  // Erasing aborts the downloads in progress, which could otherwise store adult content again.
  let downloadController = new AbortController();
  const messageMutex = new Mutex();

  function readDetail(eventId, circleId) {
    return readCircleDetail(catalogDatabase, { userId, eventId }, circleId);
  }

  /** @returns {Promise<CircleDetail>} */
  async function fetchDetail(eventId, circleId) {
    const response = await api.get(`/circles/${circleId}`, {
      params: { eventId },
      signal: downloadController.signal,
    });
    return requireArrays(response, ['products', 'artworks']);
  }

  function saveDetails(eventId, circleIds, details) {
    return replaceCircleDetails(catalogDatabase, { userId, eventId }, circleIds, details);
  }

  /** @returns {Promise<CircleDetail[]>} */
  async function downloadDetails(eventId, circleIds) {
    const { signal } = downloadController;
    const uniqueIds = Array.from(new Set(circleIds));
    const details = [];
    for (let start = 0; start < uniqueIds.length; start += MAX_CIRCLES_PER_REQUEST) {
      const chunkIds = uniqueIds.slice(start, start + MAX_CIRCLES_PER_REQUEST);
      const params = { circleIds: chunkIds.join(',') };
      const response = await api.get(`/events/${eventId}/circle-details`, { params, signal });
      const { circles } = requireArrays(response, ['circles']);
      await saveDetails(eventId, chunkIds, circles);
      details.push(...circles);
    }
    return details;
  }

  /** Downloads the details that are missing, or older than the circle's last change in the catalog. */
  async function downloadStaleDetails(eventId, circleIds) {
    if (circleIds.length === 0) return [];
    const freshIds = new Set(await listFreshCircleIds(catalogDatabase, { userId, eventId }));
    const staleIds = circleIds.filter((circleId) => !freshIds.has(circleId));
    return downloadDetails(eventId, staleIds);
  }

  async function fetchNewestMessages(circleId, signal) {
    try {
      return (await fetchCircleMessages(api, circleId, { signal })).messages;
    } catch (error) {
      if (error.status === HttpStatusCode.NotFound) return [];
      throw error;
    }
  }

  /** Stores the newest page of messages of each circle that has none stored, one request at a time. */
  function downloadMissingMessages(eventId, circleIds) {
    const { signal } = downloadController;
    const scope = { userId, eventId };
    return messageMutex.runExclusive(async () => {
      const storedIds = new Set(await listCircleIdsWithMessagePage(catalogDatabase, scope));
      const missingIds = Array.from(new Set(circleIds)).filter((circleId) => !storedIds.has(circleId));
      for (const circleId of missingIds.slice(0, MAX_MESSAGE_REQUEST_COUNT)) {
        await saveCircleMessages(
          catalogDatabase,
          scope,
          circleId,
          await fetchNewestMessages(circleId, signal),
        );
      }
    });
  }

  function eraseDetails(viewerId) {
    if (viewerId === userId) {
      downloadController.abort();
      downloadController = new AbortController();
    }
    return deleteCircleDetails(catalogDatabase, viewerId);
  }

  return {
    readDetail,
    fetchDetail,
    saveDetails,
    downloadStaleDetails,
    downloadMissingMessages,
    eraseDetails,
  };
}
