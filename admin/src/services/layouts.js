import { postTable } from './uploads';

/**
 * @typedef {import('@meguri/common/schema').LandmarkDefinition} LandmarkDefinition
 * @typedef {import('@meguri/common/schema').LayoutReport} LayoutReport
 */

/** @returns {Promise<import('@meguri/common/schema').Layout>} */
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

/** @returns {Promise<import('@meguri/common/schema').LandmarkReport>} */
export function importLandmarks(api, eventId, upload, params) {
  return postTable(api, `/admin/events/${eventId}/landmarks/import`, upload, params);
}

/** @param {LandmarkDefinition} definition */
export async function createLandmark(api, eventId, definition, idempotencyKey) {
  await api.post(`/admin/events/${eventId}/landmarks`, definition, { params: { idempotencyKey } });
}

/** @param {LandmarkDefinition} definition */
export async function updateLandmark(api, eventId, landmarkId, definition) {
  await api.put(`/admin/events/${eventId}/landmarks/${landmarkId}`, definition);
}

export async function deleteLandmark(api, eventId, landmarkId) {
  await api.delete(`/admin/events/${eventId}/landmarks/${landmarkId}`);
}
