import { signIn, signUp } from '../support/apiClient.mjs';
import { createAdministrator } from '../support/serverProcess.mjs';
import { TEST_LOGINS } from '../testLogins.mjs';
import { seedApplicants } from './applicants.mjs';
import { seedChecks } from './attendee.mjs';
import { seedBankStatement } from './bankStatement.mjs';
import { seedCatalog } from './catalogs.mjs';
import { createCircleGenerator } from './content/circles.mjs';
import { DEMO_EVENTS } from './content/events.mjs';
import { seedMessages } from './messages.mjs';
import { seedRepresentative } from './representative.mjs';
import { createUploader } from './uploader.mjs';

async function finalizeEvent(api, eventId, { fields, finalFields, isFinished }) {
  if (finalFields) await api.put(`/admin/events/${eventId}`, { ...fields, ...finalFields });
  if (isFinished) await api.post(`/admin/events/${eventId}/finish`);
}

/** Fills the empty database of a running server, using only its subcommands and HTTP API. */
export async function seedDemo({ url, databaseUrl }) {
  await createAdministrator(databaseUrl, TEST_LOGINS.administrator);
  const { api } = await signIn(url, TEST_LOGINS.administrator);
  const attendee = await signUp(url, TEST_LOGINS.attendee);
  const organizer = await signUp(url, TEST_LOGINS.organizer);
  const representative = await signUp(url, TEST_LOGINS.representative);
  const generateCircles = createCircleGenerator();
  const uploader = createUploader(api);

  const eventIds = {};
  for (const demoEvent of DEMO_EVENTS) {
    const eventId = await seedCatalog({ databaseUrl, api, uploader, generateCircles }, demoEvent);
    await api.post(`/admin/events/${eventId}/organizers`, { email: organizer.email });
    eventIds[demoEvent.season] = eventId;
  }

  const circleId = await seedRepresentative({ representative, organizer, eventIds });
  const applicants = await seedApplicants({ url, organizer, eventIds, generateCircles });
  await seedBankStatement(organizer, eventIds.spring);
  await seedChecks(attendee, eventIds.spring);
  await seedMessages({ representative, attendee, applicants, circleId });
  for (const demoEvent of DEMO_EVENTS) await finalizeEvent(api, eventIds[demoEvent.season], demoEvent);
}
