import { createApiClient } from '@meguri/common/api/client';
import { createCatalogResponse } from '../../test/catalogFixtures';
import { createDeferred } from '../../test/deferred';
import { createHttpStub, refuseAsNotFound } from '../../test/httpStub';
import { createTestSqlite } from '../../test/sqlite';
import { deleteCatalog } from '../database/catalogs';
import { readCircleMessages } from '../database/circleMessages';
import { createDatabases } from '../database/schema';
import { storeFullCatalog } from './catalog';
import { createCircleDetailCache } from './circleDetails';

const EVENT_ID = 1;
const USER_ID = 'viewer';
const CIRCLE_IDS = Array.from({ length: 101 }, (_, index) => index + 1);

async function createCache() {
  const routes = Object.fromEntries(
    CIRCLE_IDS.map((id) => [`GET /circles/${id}/messages`, { messages: [] }]),
  );
  const { httpAdapter, requests } = createHttpStub(routes);
  const api = createApiClient({ apiUrl: 'https://api.example.com', httpAdapter, getLanguage: () => 'en' });
  const { catalogDatabase } = createDatabases(createTestSqlite());
  await storeFullCatalog(catalogDatabase, createCatalogResponse([{ name: 'Apple' }]));
  const cache = createCircleDetailCache({ api, catalogDatabase, userId: USER_ID });
  return { cache, catalogDatabase, routes, requests };
}

test('concurrent syncs request the messages of a circle once', async () => {
  const { cache, requests } = await createCache();

  await Promise.all([
    cache.downloadMissingMessages(EVENT_ID, [1]),
    cache.downloadMissingMessages(EVENT_ID, [1]),
  ]);

  expect(requests).toHaveLength(1);
});

test('the messages of circle 101 are downloaded by the next sync', async () => {
  const { cache, requests } = await createCache();
  await cache.downloadMissingMessages(EVENT_ID, CIRCLE_IDS);
  requests.length = 0;

  await cache.downloadMissingMessages(EVENT_ID, CIRCLE_IDS);

  expect(requests).toMatchObject([{ route: 'GET /circles/101/messages' }]);
});

test('a circle that the server no longer shows does not stop the other downloads', async () => {
  const { cache, routes, requests } = await createCache();
  routes['GET /circles/1/messages'] = refuseAsNotFound;

  await cache.downloadMissingMessages(EVENT_ID, [1, 2]);

  expect(requests.at(-1).route).toBe('GET /circles/2/messages');
});

test('erasing cancels the download of messages', async () => {
  const { cache } = await createCache();
  const download = cache.downloadMissingMessages(EVENT_ID, CIRCLE_IDS);

  cache.eraseDetails(USER_ID);

  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
});

describe('a response that arrives after the removal of its event', () => {
  async function createCacheWithRemoval(route, body) {
    const { cache, catalogDatabase, routes } = await createCache();
    routes[route] = async () => {
      await deleteCatalog(catalogDatabase, EVENT_ID);
      return body;
    };
    return { cache, catalogDatabase };
  }

  test('stores no details', async () => {
    const { cache } = await createCacheWithRemoval('GET /events/1/circle-details', { circles: [{ id: 1 }] });

    await cache.downloadStaleDetails(EVENT_ID, [1]);

    expect(await cache.readDetail(EVENT_ID, 1)).toBeNull();
  });

  test('stores no messages', async () => {
    const { cache, catalogDatabase } = await createCacheWithRemoval('GET /circles/1/messages', {
      messages: [],
    });

    await cache.downloadMissingMessages(EVENT_ID, [1]);

    expect(await readCircleMessages(catalogDatabase, { userId: USER_ID, eventId: EVENT_ID }, 1)).toBeNull();
  });
});

describe('overlapping detail requests', () => {
  const OLD_DETAIL = { id: 1, bio: 'Old', products: [], artworks: [] };
  const NEW_DETAIL = { ...OLD_DETAIL, bio: 'New' };

  test('a late single response does not resolve to an older detail than a batch stored', async () => {
    const { cache, routes } = await createCache();
    const lateResponse = createDeferred();
    routes['GET /circles/1'] = jest.fn(() => NEW_DETAIL).mockReturnValueOnce(lateResponse.promise);
    routes['GET /events/1/circle-details'] = { circles: [NEW_DETAIL] };
    const earlierRequest = cache.fetchDetail(EVENT_ID, 1);
    await cache.downloadStaleDetails(EVENT_ID, [1]);

    lateResponse.resolve(OLD_DETAIL);

    expect(await earlierRequest).toMatchObject({ bio: 'New' });
  });

  test('a late single response does not restore a circle after a 404', async () => {
    const { cache, routes } = await createCache();
    const lateResponse = createDeferred();
    routes['GET /circles/1'] = jest.fn(refuseAsNotFound).mockReturnValueOnce(lateResponse.promise);
    const earlierRequest = cache.fetchDetail(EVENT_ID, 1);
    await cache.fetchDetail(EVENT_ID, 1).catch(() => {});

    lateResponse.resolve(OLD_DETAIL);

    await expect(earlierRequest).rejects.toMatchObject({ status: 404 });
  });

  test('a late batch response does not replace a newer stored detail', async () => {
    const { cache, routes } = await createCache();
    const lateResponse = createDeferred();
    routes['GET /events/1/circle-details'] = jest
      .fn(() => ({ circles: [NEW_DETAIL] }))
      .mockReturnValueOnce(lateResponse.promise);
    const earlierDownload = cache.downloadStaleDetails(EVENT_ID, [1]);
    await cache.downloadStaleDetails(EVENT_ID, [1]);

    lateResponse.resolve({ circles: [OLD_DETAIL] });
    await earlierDownload;

    expect(await cache.readDetail(EVENT_ID, 1)).toMatchObject({ bio: 'New' });
  });
});
