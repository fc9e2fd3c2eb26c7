import { collectChangedFields } from '../utils/eventSettings';

/** @typedef {import('@meguri/common/schema').AdminEvent} AdminEvent */

/** @returns {Promise<import('@meguri/common/schema').Event[]>} */
export async function fetchEvents(api) {
  return (await api.get('/admin/events')).data.events;
}

/** @returns {Promise<AdminEvent>} */
export async function fetchEvent(api, eventId) {
  return (await api.get(`/admin/events/${eventId}`)).data;
}

/** @returns {Promise<import('@meguri/common/schema').EventOverview>} */
export async function fetchOverview(api, eventId) {
  return (await api.get(`/admin/events/${eventId}/overview`)).data;
}

/** @returns {Promise<AdminEvent>} */
export async function createEvent(api, input, idempotencyKey) {
  return (await api.post('/admin/events', input, { params: { idempotencyKey } })).data;
}

/**
 * Sends only the `values` that differ from `loadedEvent`, so that another organizer's changes to the rest remain.
 * @returns {Promise<AdminEvent>}
 */
export async function saveSettings(api, loadedEvent, values) {
  const path = `/admin/events/${loadedEvent.id}`;
  const { data: savedEvent } = await api.patch(path, collectChangedFields(values, loadedEvent));
  if (values.bannerUrl === loadedEvent.bannerUrl) return savedEvent;
  return (await api.put(`${path}/banner`, { bannerUrl: values.bannerUrl })).data;
}

export async function publishEvent(api, eventId) {
  await api.post(`/admin/events/${eventId}/publish`);
}

export async function finishEvent(api, eventId) {
  await api.post(`/admin/events/${eventId}/finish`);
}
