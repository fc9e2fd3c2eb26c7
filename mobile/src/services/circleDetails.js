import { Mutex } from 'async-mutex';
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

/**
 * Downloads and stores circle details and messages as the viewer `userId`, which is null when signed out.
 * `onBatch(eventId, details)` is called as each batch of details arrives, before a later response can supersede it.
 */
export function createCircleDetailCache({ api, catalogDatabase, userId, onBatch }) {
  // Erasing aborts the downloads in progress, which could otherwise store adult content again.
  let downloadController = new AbortController();
  const messageMutex = new Mutex();
  // Responses can arrive out of order. A detail is requested again if a later request's response came first.
  let requestCount = 0;
  const acceptedRequestIndexes = new Map();

  /** Returns false, and records nothing, if a request after `requestIndex` was already accepted for `circleId`. */
  function acceptResponse(circleId, requestIndex) {
    if (acceptedRequestIndexes.get(circleId) > requestIndex) return false;
    acceptedRequestIndexes.set(circleId, requestIndex);
    return true;
  }

  function readDetail(eventId, circleId) {
    return readCircleDetail(catalogDatabase, { userId, eventId }, circleId);
  }

  /** @returns {Promise<CircleDetail>} */
  async function fetchDetail(eventId, circleId) {
    const { signal } = downloadController;
    const requestIndex = requestCount++;
    try {
      const response = await api.get(`/circles/${circleId}`, { params: { eventId }, signal });
      const detail = requireArrays(response, ['products', 'artworks']);
      if (acceptResponse(circleId, requestIndex)) return detail;
    } catch (error) {
      if (!error.isNotFound || acceptResponse(circleId, requestIndex)) throw error;
    }
    return fetchDetail(eventId, circleId);
  }

  function saveDetails(eventId, circleIds, details) {
    return replaceCircleDetails(catalogDatabase, { userId, eventId }, circleIds, details);
  }

  async function downloadDetails(eventId, circleIds) {
    const { signal } = downloadController;
    const pendingIds = new Set(circleIds);
    while (pendingIds.size > 0) {
      const chunkIds = Array.from(pendingIds).slice(0, MAX_CIRCLES_PER_REQUEST);
      const params = { circleIds: chunkIds.join(',') };
      const requestIndex = requestCount++;
      const response = await api.get(`/events/${eventId}/circle-details`, { params, signal });
      const { circles } = requireArrays(response, ['circles']);
      const acceptedIds = chunkIds.filter((circleId) => acceptResponse(circleId, requestIndex));
      const acceptedDetails = circles.filter(({ id }) => acceptedIds.includes(id));
      onBatch?.(eventId, acceptedDetails);
      await saveDetails(eventId, acceptedIds, acceptedDetails);
      for (const circleId of acceptedIds) pendingIds.delete(circleId);
    }
  }

  /** Downloads the details that are missing, or older than the circle's last change in the catalog. */
  async function downloadStaleDetails(eventId, circleIds) {
    if (circleIds.length === 0) return;
    const freshIds = new Set(await listFreshCircleIds(catalogDatabase, { userId, eventId }));
    const staleIds = circleIds.filter((circleId) => !freshIds.has(circleId));
    await downloadDetails(eventId, staleIds);
  }

  async function fetchNewestMessages(circleId, signal) {
    try {
      return (await fetchCircleMessages(api, circleId, { signal })).messages;
    } catch (error) {
      if (error.isNotFound) return [];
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
