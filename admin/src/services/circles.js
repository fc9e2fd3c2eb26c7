import { postTable } from './uploads';

/** @returns {Promise<import('@meguri/common/schema').AdminParticipationPage>} */
export async function fetchParticipations(api, eventId, params) {
  return (await api.get(`/admin/events/${eventId}/participations`, { params })).data;
}

/** @returns {Promise<import('@meguri/common/schema').CircleListReport>} */
export function importCircles(api, eventId, upload, params) {
  return postTable(api, `/admin/events/${eventId}/circles/import`, upload, params);
}

export async function updateCut(api, participationId, cutUrl) {
  await api.put(`/admin/participations/${participationId}/cut`, { cutUrl });
}

/** @returns {Promise<import('@meguri/common/schema').Circle>} */
export async function fetchProfile(api, circleId) {
  return (await api.get(`/admin/circles/${circleId}/profile`)).data;
}

export async function updateProfile(api, circleId, profile) {
  await api.put(`/admin/circles/${circleId}/profile`, profile);
}

/** @returns {Promise<import('@meguri/common/schema').Product[]>} */
export async function fetchProducts(api, participationId) {
  return (await api.get(`/admin/participations/${participationId}/products`)).data.products;
}

export async function replaceProducts(api, participationId, products) {
  await api.put(`/admin/participations/${participationId}/products`, { products });
}

/** @returns {Promise<import('@meguri/common/schema').Artwork[]>} */
export async function fetchArtworks(api, circleId) {
  return (await api.get(`/admin/circles/${circleId}/artworks`)).data.artworks;
}

/** @param {import('@meguri/common/schema').ArtworkInput} artwork */
export async function createArtwork(api, circleId, artwork) {
  await api.post(`/admin/circles/${circleId}/artworks`, artwork);
}

export async function deleteArtwork(api, artworkId) {
  await api.delete(`/admin/artworks/${artworkId}`);
}
