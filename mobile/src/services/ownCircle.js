/** @returns {Promise<import('@meguri/common/schema').Circle | null>} */
export async function fetchOwnCircle(api, signal) {
  return (await api.get('/me/circle', { signal })).data.circle;
}

/**
 * Creates the circle if the user has none.
 * @param {Partial<import('@meguri/common/schema').CircleInput>} changes
 */
export async function saveOwnCircle(api, changes) {
  return (await api.patch('/me/circle', changes)).data;
}
