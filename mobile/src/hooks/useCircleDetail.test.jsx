import { act, waitFor } from '@testing-library/react-native';
import { createCatalogResponse, createChecksResponse } from '../../test/catalogFixtures';
import { createDeferred } from '../../test/deferred';
import { resumeApp } from '../../test/deviceEvents';
import { refuseAsNotFound } from '../../test/httpStub';
import { flushQueryUpdates } from '../../test/queries';
import { TEST_USER } from '../../test/renderApp';
import { renderDataHook } from '../../test/renderDataHook';
import { createTestSqlite } from '../../test/sqlite';
import { createDatabases } from '../database/schema';
import { storeFullCatalog } from '../services/catalog';
import { useCatalog } from './useCatalog';
import { useCircleDetail } from './useCircleDetail';
import { useUserData } from './useUserData';

const DETAIL = { id: 7, bio: 'Hello', products: [], artworks: [] };

function useCircleData() {
  return { ...useCircleDetail(1, 7), ...useUserData() };
}

async function openCircle() {
  const routes = { 'GET /circles/7': DETAIL };
  const sqlite = createTestSqlite();
  await storeFullCatalog(createDatabases(sqlite).catalogDatabase, createCatalogResponse([{ name: 'Apple' }]));
  const app = await renderDataHook(useCircleData, { routes, user: TEST_USER, adapters: { sqlite } });
  await waitFor(() => expect(app.result.current.detail).toBeDefined());
  return { ...app, routes };
}

async function readDetailOffline(app, user) {
  await app.unmountAsync();
  const { result } = await renderDataHook(useCircleData, { user, adapters: { sqlite: app.adapters.sqlite } });
  await waitFor(() => expect(result.current.error?.code).toBe('network'));
  return result.current.detail;
}

test('an opened circle is available offline', async () => {
  expect(await readDetailOffline(await openCircle(), TEST_USER)).toMatchObject({ bio: 'Hello' });
});

test("another user does not see the first user's cached detail", async () => {
  expect(await readDetailOffline(await openCircle(), { ...TEST_USER, id: 'other-user' })).toBeUndefined();
});

test('a circle that the server no longer shows is deleted from the cache', async () => {
  const app = await openCircle();
  app.routes['GET /circles/7'] = refuseAsNotFound;

  await act(() => app.result.current.refetch());

  expect(await readDetailOffline(app, TEST_USER)).toBeUndefined();
});

test('erasing circle details removes the one on screen, offline too', async () => {
  const { result, routes } = await openCircle();
  delete routes['GET /circles/7'];

  await act(() => result.current.eraseCircleDetails(TEST_USER.id));

  await waitFor(() =>
    expect(result.current).toMatchObject({ detail: undefined, error: { code: 'network' } }),
  );
});

test('a late response of an earlier refresh does not replace a newer detail', async () => {
  const { result, routes } = await openCircle();
  const lateResponse = createDeferred();
  routes['GET /circles/7'] = () => lateResponse.promise;
  await resumeApp();
  routes['GET /circles/7'] = { ...DETAIL, bio: 'Updated' };
  await act(() => result.current.refetch());

  await act(async () => lateResponse.resolve(DETAIL));
  await flushQueryUpdates();

  expect(result.current.detail.bio).toBe('Updated');
});

test('the end of a download of several batches does not replace a newer detail', async () => {
  const circleIds = Array.from({ length: 101 }, (_, index) => index + 1);
  const lastBatch = createDeferred();
  const requestLastBatch = jest.fn(() => lastBatch.promise);
  const routes = {
    'GET /events/1/catalog': createCatalogResponse(circleIds.map(() => ({}))),
    'GET /checks': createChecksResponse(circleIds.map((participationId) => ({ participationId }))),
    'GET /circles/7': DETAIL,
    'GET /events/1/circle-details': ({ params }) =>
      params.circleIds.split(',').includes('7')
        ? { circles: [routes['GET /circles/7']] }
        : requestLastBatch(),
  };
  const useOpenCircleData = () => ({ ...useCatalog(1), ...useCircleDetail(1, 7) });
  const { result } = await renderDataHook(useOpenCircleData, { routes, user: TEST_USER });
  await waitFor(() => expect(requestLastBatch).toHaveBeenCalled());
  routes['GET /circles/7'] = { ...DETAIL, bio: 'Updated' };
  await act(() => result.current.refetch());

  await act(async () => lastBatch.resolve({ circles: [] }));
  await flushQueryUpdates();

  expect(result.current.detail.bio).toBe('Updated');
});
