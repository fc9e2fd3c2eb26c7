// The steps of an application through the HTTP API. `api` is a client from apiClient.mjs.

/** Fills in a draft as the representative. To be submitted, it needs `cutUrl` and `genre` in `fields`. */
export async function createDraft(api, eventId, fields) {
  const { id } = await api.post('/applications', { eventId });
  return api.patch(`/applications/${id}`, { spaceType: 'single', days: [1], ...fields });
}

/** Accepts the terms and submits as the representative. */
export async function submitDraft(api, { id, feeYen }) {
  await api.patch(`/applications/${id}`, { termsAccepted: true });
  await api.post(`/applications/${id}/submit`, { expectedFeeYen: feeYen });
}

export function confirmPayment(api, { id }) {
  return api.post(`/admin/applications/${id}/confirm-payment`);
}

/** `decision` is "accept" or "reject". */
export function decideApplication(api, { id, eventId }, decision) {
  return api.post(`/admin/events/${eventId}/applications/decisions`, { applicationIds: [id], decision });
}

/** Assigns `spaceCode`, such as "East A-01ab", on every day of an accepted application. */
async function assignSpace(api, { id, eventId }, spaceCode) {
  const { participations } = await api.get(`/admin/applications/${id}`);
  for (const participation of participations) {
    await api.put(`/admin/events/${eventId}/placements/${participation.id}`, { spaceCode });
  }
}

/** Places every unplaced circle of the application's event. */
export function assignSpacesAutomatically(api, { eventId }) {
  return api.post(`/admin/events/${eventId}/placements/auto-assign`, {});
}

/** Publishes every placed circle of the application's event. */
export function publishPlacements(api, { eventId }) {
  return api.post(`/admin/events/${eventId}/placements/publish`, {});
}

/** Takes a submitted application through payment and acceptance to publication at `spaceCode`. */
export async function acceptAndPublish(api, application, spaceCode) {
  await confirmPayment(api, application);
  await decideApplication(api, application, 'accept');
  await assignSpace(api, application, spaceCode);
  await publishPlacements(api, application);
}
