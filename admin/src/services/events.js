import { convertToEventInput, mergeEdits } from '../utils/eventSettings';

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
export async function createEvent(api, input) {
  return (await api.post('/admin/events', input)).data;
}

/**
 * Saves the settings form. A PUT replaces every field, so the edits in `editedValues` are applied to the current
 * event, which another organizer may have changed since `loadedEvent`.
 * @returns {Promise<AdminEvent>}
 */
export async function saveSettings(api, loadedEvent, editedValues) {
  const path = `/admin/events/${loadedEvent.id}`;
  const currentEvent = await fetchEvent(api, loadedEvent.id);
  const values = mergeEdits(editedValues, loadedEvent, currentEvent);
  const { data: savedEvent } = await api.put(path, convertToEventInput(values, currentEvent));
  if (values.bannerUrl === savedEvent.bannerUrl) return savedEvent;
  return (await api.put(`${path}/banner`, { bannerUrl: values.bannerUrl })).data;
}

export async function publishEvent(api, eventId) {
  await api.post(`/admin/events/${eventId}/publish`);
}

export async function finishEvent(api, eventId) {
  await api.post(`/admin/events/${eventId}/finish`);
}
