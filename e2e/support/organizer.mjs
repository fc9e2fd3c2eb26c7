import { confirmPayment, decideApplication } from '../../dev/support/applicationSteps.mjs';
import { OPEN_APPLICATIONS } from './builders.mjs';
import { createRepresentative, createSubmittedApplication } from './representative.mjs';

/** Imports an event that takes applications, and appoints a new organizer. `options` go to `importEvent`. */
export async function createOrganizedEvent(server, options) {
  const event = await server.importEvent({ event: OPEN_APPLICATIONS, ...options });
  const administrator = await server.createAdministrator();
  const organizer = await server.signUp({ displayName: 'Fair Office' });
  await administrator.api.post(`/admin/events/${event.id}/organizers`, { email: organizer.email });
  return { event, administrator, organizer };
}

/** Submits an application for a new account's circle `name`. Resolves to it, with its `account`. */
export async function createUnpaidApplication(server, event, { name, ...fields }) {
  const account = await createRepresentative(server, { name });
  const { id } = await createSubmittedApplication(account, event, fields);
  return { ...(await account.api.get(`/applications/${id}`)), account };
}

export async function createPaidApplication(server, { event, organizer }, fields) {
  const application = await createUnpaidApplication(server, event, fields);
  await confirmPayment(organizer.api, application);
  return application;
}

export async function createAcceptedApplication(server, { event, organizer }, fields) {
  const application = await createPaidApplication(server, { event, organizer }, fields);
  await decideApplication(organizer.api, application, 'accept');
  return application;
}
