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

/** @returns {Promise<AdminEvent>} */
export async function updateEvent(api, eventId, input) {
  return (await api.put(`/admin/events/${eventId}`, input)).data;
}

/** @returns {Promise<AdminEvent>} */
export async function updateBanner(api, eventId, bannerUrl) {
  return (await api.put(`/admin/events/${eventId}/banner`, { bannerUrl })).data;
}

export async function publishEvent(api, eventId) {
  await api.post(`/admin/events/${eventId}/publish`);
}

export async function finishEvent(api, eventId) {
  await api.post(`/admin/events/${eventId}/finish`);
}
