import { DataError } from '../utils/dataError';
import { requireArrays } from './responseBody';

/** @returns {Promise<{serverTime: string, events: import('@meguri/common/schema').Event[]}>} */
export async function fetchEvents(api, signal) {
  return requireArrays(await api.get('/events', { signal }), ['events']);
}

/** Rejects with `terms_changed` if the server's terms differ from those of `event`, which the user has read. */
export async function requireCurrentTerms(api, event) {
  const { events } = await fetchEvents(api);
  if (events.some(({ id, terms }) => id === event.id && terms !== event.terms)) {
    throw new DataError('terms_changed');
  }
}
