import { requireArrays } from './responseBody';

/** @returns {Promise<{serverTime: string, events: import('@meguri/common/schema').Event[]}>} */
export async function fetchEvents(api, signal) {
  return requireArrays(await api.get('/events', { signal }), ['events']);
}
