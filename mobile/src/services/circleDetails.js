import {
  deleteCircleDetails,
  listFreshCircleIds,
  readCircleDetail,
  replaceCircleDetails,
} from '../database/circleDetails';
import { requireArrays } from './responseBody';

/** @typedef {import('@meguri/common/schema').CircleDetail} CircleDetail */

const MAX_CIRCLES_PER_REQUEST = 100;

/** Downloads circle details as the viewer `userId` (null when signed out) and keeps them on the device. */
export function createCircleDetailCache({ api, catalogDatabase, userId }) {
  // Erasing aborts the downloads in progress, which could otherwise store adult content again.
  let downloadController = new AbortController();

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

  function eraseDetails(viewerId) {
    if (viewerId === userId) {
      downloadController.abort();
      downloadController = new AbortController();
    }
    return deleteCircleDetails(catalogDatabase, viewerId);
  }

  return { readDetail, fetchDetail, saveDetails, downloadDetails, downloadStaleDetails, eraseDetails };
}
