/** @returns {Promise<import('@meguri/common/schema').Organizer[]>} */
export async function fetchOrganizers(api, eventId) {
  return (await api.get(`/admin/events/${eventId}/organizers`)).data.organizers;
}

export async function appointOrganizer(api, eventId, email) {
  await api.post(`/admin/events/${eventId}/organizers`, { email: email.trim() });
}

export async function removeOrganizer(api, eventId, userId) {
  await api.delete(`/admin/events/${eventId}/organizers/${userId}`);
}
