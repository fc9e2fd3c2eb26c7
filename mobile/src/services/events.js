import { requireArrays } from './responseBody';

/** @returns {Promise<{serverTime: string, events: import('@meguri/common/schema').Event[]}>} */
export async function fetchEvents(api) {
  return requireArrays(await api.get('/events'), ['events']);
}
