import { act, waitFor } from '@testing-library/react-native';
import { createCatalogResponse } from '../../test/catalogFixtures';
import { createDeferred } from '../../test/deferred';
import {
  APPLE,
  createHangingRoutes,
  EVENT_ID,
  expectData,
  openEvent,
  restartApp,
  SPACE_CODES,
} from '../../test/eventData';
import { TEST_USER } from '../../test/renderApp';
import { renderDataHook } from '../../test/renderDataHook';
import { listStoredCatalogs } from '../database/catalogs';
import { useDataServices } from './DataContext';
import { useSession } from './SessionContext';

// Otherwise a retry could send the queue in place of the edit's own sync.
jest.mock('../utils/backoff', () => ({ getBackoffDelay: () => 3_600_000 }));

test('removing a stored catalog keeps the checks', async () => {
  const app = await openEvent();
  delete app.routes['GET /events/1/catalog'];

  await act(() => app.result.current.removeEvent(EVENT_ID));

  await expectData(await restartApp(app), {
    catalog: undefined,
    error: { code: 'network' },
    checks: [{ memo: 'New book' }],
  });
});

test('a catalog that is open when its removal ends is downloaded again', async () => {
  const { result, routes } = await openEvent();
  routes['GET /events/1/catalog'] = createCatalogResponse([APPLE], {
    spaceCodes: SPACE_CODES,
    catalogVersion: 2,
  });

  await act(() => result.current.removeEvent(EVENT_ID));

  await expectData({ result }, { catalog: { participationCount: 1 } });
});

test('a removal aborts a catalog download that began before a sign-in', async () => {
  const response = createDeferred();
  const { result } = await renderDataHook(() => ({ ...useDataServices(), ...useSession() }), {
    routes: { 'GET /events/1/catalog': () => response.promise },
  });
  const download = result.current.catalogUpdater.updateCatalog(EVENT_ID);
  await act(() => result.current.startSession({ token: 'test-token', user: TEST_USER }));

  const removal = result.current.catalogUpdater.removeCatalog(EVENT_ID);
  response.resolve(createCatalogResponse([APPLE], { spaceCodes: SPACE_CODES }));
  await act(() => Promise.allSettled([download, removal]));

  expect(await listStoredCatalogs(result.current.catalogDatabase)).toEqual([]);
});

test("erasing a user's data removes checks, queue, blocks and circle details", async () => {
  const app = await openEvent();
  await act(() => app.result.current.checkCircle(2));
  Object.assign(app.routes, createHangingRoutes());

  await act(() => app.result.current.eraseUserData());

  const restartedApp = await restartApp(app);
  await expectData(restartedApp, {
    isOffline: true,
    checks: [],
    pendingCount: 0,
    blockedCircleIds: new Set(),
  });
  expect(await act(() => restartedApp.result.current.readDetail(EVENT_ID, 1))).toBeNull();
});

test("edits are still sent after erasing the user's data has failed", async () => {
  const app = await openEvent();
  app.adapters.documents.deleteSharedFiles.mockRejectedValue(new Error('Permission denied'));
  await act(() => expect(app.result.current.eraseUserData()).rejects.toThrow('Permission denied'));

  await act(() => app.result.current.checkCircle(2));

  await waitFor(() => expect(app.requests.map((request) => request.route)).toContain('PUT /checks'));
});
