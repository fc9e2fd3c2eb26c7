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

/** The fields that `changes` omits keep their stored values. */
export async function updateProfile(api, circleId, changes) {
  await api.patch(`/admin/circles/${circleId}/profile`, changes);
}

/** @returns {Promise<import('@meguri/common/schema').Product[]>} */
export async function fetchProducts(api, participationId) {
  return (await api.get(`/admin/participations/${participationId}/products`)).data.products;
}

/** The request replaces the whole list, so `transformList` is applied to the server's current one. */
export async function updateProductList(api, participationId, transformList) {
  const path = `/admin/participations/${participationId}/products`;
  const { products, digest } = (await api.get(path)).data;
  await api.put(path, { products: transformList(products), expectedDigest: digest });
}

/** @returns {Promise<import('@meguri/common/schema').Artwork[]>} */
export async function fetchArtworks(api, circleId) {
  return (await api.get(`/admin/circles/${circleId}/artworks`)).data.artworks;
}

/** @param {import('@meguri/common/schema').ArtworkInput} artwork */
export async function createArtwork(api, circleId, artwork, idempotencyKey) {
  await api.post(`/admin/circles/${circleId}/artworks`, artwork, { params: { idempotencyKey } });
}

export async function deleteArtwork(api, artworkId) {
  await api.delete(`/admin/artworks/${artworkId}`);
}
