import { signIn, signUp } from '../support/apiClient.mjs';
import { createAdministrator } from '../support/serverProcess.mjs';
import { TEST_LOGINS } from '../testLogins.mjs';
import { seedChecks } from './attendee.mjs';
import { seedCatalog } from './catalogs.mjs';
import { createCircleGenerator } from './content/circles.mjs';
import { DEMO_EVENTS } from './content/events.mjs';
import { createUploader } from './uploader.mjs';

/** Fills the empty database of a running server, using only its subcommands and HTTP API. */
export async function seedDemo({ url, databaseUrl }) {
  await createAdministrator(databaseUrl, TEST_LOGINS.administrator);
  const { api } = await signIn(url, TEST_LOGINS.administrator);
  const attendee = await signUp(url, TEST_LOGINS.attendee);
  await signUp(url, TEST_LOGINS.organizer);
  await signUp(url, TEST_LOGINS.representative);
  const generateCircles = createCircleGenerator();
  const uploader = createUploader(api);

  const eventIds = {};
  for (const demoEvent of DEMO_EVENTS) {
    eventIds[demoEvent.season] = await seedCatalog(
      { databaseUrl, api, uploader, generateCircles },
      demoEvent,
    );
  }
  await seedChecks(attendee, eventIds.spring);
}
