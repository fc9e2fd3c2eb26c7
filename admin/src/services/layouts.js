import { applyLandmarkChange } from '../utils/layout';

import { postTable } from './uploads';

/**
 * @typedef {import('@meguri/common/schema').Layout} Layout
 * @typedef {import('@meguri/common/schema').LayoutReport} LayoutReport
 */

/** @returns {Promise<Layout>} */
export async function fetchLayout(api, eventId) {
  return (await api.get(`/admin/events/${eventId}/layout`)).data;
}

/** @returns {Promise<LayoutReport>} */
export function importLayout(api, eventId, upload, params) {
  return postTable(api, `/admin/events/${eventId}/layout/import`, upload, params);
}

/** @returns {Promise<LayoutReport>} */
export async function generateHall(api, eventId, hallPlan, params) {
  return (await api.post(`/admin/events/${eventId}/halls`, hallPlan, { params })).data;
}

/** @returns {Promise<LayoutReport>} */
export async function removeHall(api, eventId, params) {
  return (await api.delete(`/admin/events/${eventId}/halls`, { params })).data;
}

/** @returns {Promise<Layout>} */
export function importLandmarks(api, eventId, upload, params) {
  return postTable(api, `/admin/events/${eventId}/landmarks/import`, upload, params);
}

/**
 * A PUT replaces every landmark, so `change` is applied to the current ones, not to those on screen.
 * @param {import('../utils/layout').LandmarkChange} change
 */
export async function changeLandmark(api, eventId, change) {
  const { landmarks } = await fetchLayout(api, eventId);
  await api.put(`/admin/events/${eventId}/landmarks`, { landmarks: applyLandmarkChange(landmarks, change) });
}
