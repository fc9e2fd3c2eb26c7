import { createApiClient } from '@meguri/common/api/client';
import { createHttpStub, refuseWith } from '../../test/httpStub';
import { createTestSqlite } from '../../test/sqlite';
import { createDatabases } from '../database/schema';
import { createCircleDetailCache } from './circleDetails';

const EVENT_ID = 1;
const USER_ID = 'viewer';
const CIRCLE_IDS = Array.from({ length: 101 }, (_, index) => index + 1);

function createCache() {
  const routes = Object.fromEntries(
    CIRCLE_IDS.map((id) => [`GET /circles/${id}/messages`, { messages: [] }]),
  );
  const { httpAdapter, requests } = createHttpStub(routes);
  const api = createApiClient({ apiUrl: 'https://api.example.com', httpAdapter, getLanguage: () => 'en' });
  const { catalogDatabase } = createDatabases(createTestSqlite());
  return { cache: createCircleDetailCache({ api, catalogDatabase, userId: USER_ID }), routes, requests };
}

test('concurrent syncs request the messages of a circle once', async () => {
  const { cache, requests } = createCache();

  await Promise.all([
    cache.downloadMissingMessages(EVENT_ID, [1]),
    cache.downloadMissingMessages(EVENT_ID, [1]),
  ]);

  expect(requests).toHaveLength(1);
});

test('the messages of circle 101 wait for the next sync', async () => {
  const { cache, requests } = createCache();
  await cache.downloadMissingMessages(EVENT_ID, CIRCLE_IDS);
  requests.length = 0;

  await cache.downloadMissingMessages(EVENT_ID, CIRCLE_IDS);

  expect(requests).toMatchObject([{ route: 'GET /circles/101/messages' }]);
});

test('a circle that the server no longer shows does not stop the other downloads', async () => {
  const { cache, routes, requests } = createCache();
  routes['GET /circles/1/messages'] = refuseWith(404, { code: 'not_found', message: 'Not found.' });

  await cache.downloadMissingMessages(EVENT_ID, [1, 2]);

  expect(requests.at(-1).route).toBe('GET /circles/2/messages');
});

test('erasing cancels the download of messages', async () => {
  const { cache } = createCache();
  const download = cache.downloadMissingMessages(EVENT_ID, CIRCLE_IDS);

  cache.eraseDetails(USER_ID);

  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
});
