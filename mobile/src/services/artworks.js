import { requireArrays } from './responseBody';

/** @returns {Promise<import('@meguri/common/schema').Artwork[]>} */
export async function fetchArtworks(api) {
  return requireArrays(await api.get('/me/artworks'), ['artworks']).artworks;
}

/** @param {import('@meguri/common/schema').ArtworkInput} artwork */
export async function createArtwork(api, artwork, idempotencyKey) {
  return (await api.post('/me/artworks', artwork, { params: { idempotencyKey } })).data;
}

/** @param {Partial<import('@meguri/common/schema').ArtworkInput>} changes */
export async function updateArtwork(api, artworkId, changes) {
  return (await api.patch(`/artworks/${artworkId}`, changes)).data;
}

/** Also succeeds if another phone, or a request whose response was lost, has already deleted the artwork. */
export async function deleteArtwork(api, artworkId) {
  try {
    await api.delete(`/artworks/${artworkId}`);
  } catch (error) {
    if (!error.isNotFound) throw error;
  }
}
