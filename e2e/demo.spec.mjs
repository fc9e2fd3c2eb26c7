import { expect, test } from '@playwright/test';
import { prepareDemo } from '../dev/seed/demoDatabase.mjs';
import { createClient, signIn } from '../dev/support/apiClient.mjs';
import { resolveRepositoryPath } from '../dev/support/paths.mjs';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
  setDatabaseComment,
} from '../dev/support/postgres.mjs';
import { createAdministrator, runServerCommand, startServer } from '../dev/support/serverProcess.mjs';
import { deleteServerData, generateDatabaseUrl } from '../dev/support/temporaryServer.mjs';
import { TEST_LOGINS } from '../dev/testLogins.mjs';

const SEED_TIMEOUT_MS = 900_000;
const INTERRUPTED_SEED_ID = 'seed_interrupted';
const databaseUrl = generateDatabaseUrl();
const demo = {
  databaseUrl,
  dataDirectory: resolveRepositoryPath(`e2e/.output/${getDatabaseName(databaseUrl)}`),
};
let server;

async function createInterruptedDemo() {
  await createDatabase(databaseUrl);
  await runServerCommand(databaseUrl, ['migrate']);
  await setDatabaseComment(databaseUrl, INTERRUPTED_SEED_ID);
  await createAdministrator(databaseUrl, TEST_LOGINS.administrator);
}

test.describe('the demo, prepared after an interrupted seed', () => {
  test.beforeAll(async () => {
    test.setTimeout(SEED_TIMEOUT_MS);
    await createInterruptedDemo();
    await prepareDemo(demo);
    server = await startServer(demo);
  });

  test.afterAll(async () => {
    await server?.stopServer();
    await deleteServerData(demo);
    await dropDatabase(
      replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_${INTERRUPTED_SEED_ID}`),
    );
  });

  test('has at least 600 distinct circles in its main event', async () => {
    const { event, circles } = await createClient(server.url).get('/events/1/catalog');

    expect(event.name).toBe('Sakura Comic Fair 12');
    expect(circles.length).toBeGreaterThanOrEqual(600);
    expect(new Set(circles.map((circle) => circle.name)).size).toBe(circles.length);
  });

  test('gives the test representative applications in several states', async () => {
    const { api } = await signIn(server.url, TEST_LOGINS.representative);

    const { applications } = await api.get('/applications');

    expect(applications.map(({ status }) => status).sort()).toEqual([
      'accepted',
      'accepted',
      'cancelled',
      'draft',
      'submitted_unpaid',
    ]);
  });

  test('keeps its data when it is prepared again', async () => {
    const { api } = await signIn(server.url, TEST_LOGINS.attendee);
    await api.patch('/me', { displayName: 'Renamed' });

    await prepareDemo(demo);

    expect(await api.get('/me')).toMatchObject({ displayName: 'Renamed' });
  });
});
