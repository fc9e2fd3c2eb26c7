/** @returns {Promise<import('@meguri/common/schema').OfflineSize>} */
export async function fetchOfflineSize(api, eventId, signal) {
  const response = await api.get(`/events/${eventId}/offline-size`, { signal });
  return response.data;
}
