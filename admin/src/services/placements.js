import { postTable } from './uploads';

/**
 * @typedef {import('@meguri/common/schema').Placement} Placement
 * @typedef {import('@meguri/common/schema').PlacementReport} PlacementReport
 */

/** @returns {Promise<Placement[]>} */
export async function fetchPlacements(api, eventId, day) {
  return (await api.get(`/admin/events/${eventId}/placements`, { params: { day } })).data.placements;
}

/** @returns {Promise<Placement>} */
export async function assignSpaces(api, eventId, { participationId, spaceIds, spaceCode }) {
  return (await api.put(`/admin/events/${eventId}/placements/${participationId}`, { spaceIds, spaceCode }))
    .data;
}

/** @returns {Promise<PlacementReport>} */
export async function assignAutomatically(api, eventId, scope, params) {
  return (await api.post(`/admin/events/${eventId}/placements/auto-assign`, scope, { params })).data;
}

/** @returns {Promise<PlacementReport>} */
export function importPlacements(api, eventId, upload, params) {
  return postTable(api, `/admin/events/${eventId}/placements/import`, upload, params);
}

/** @returns {Promise<import('@meguri/common/schema').PublicationReport>} */
export async function publishPlacements(api, eventId, { includeUnplaced }, params) {
  return (await api.post(`/admin/events/${eventId}/placements/publish`, { includeUnplaced }, { params }))
    .data;
}
