import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createCatalogResponse, createChecksResponse, createDeltaResponse } from '../../test/catalogFixtures';
import { createDeferred } from '../../test/deferred';
import { refuseWith } from '../../test/httpStub';
import { pressButton } from '../../test/interactions';
import { TEST_USER } from '../../test/renderApp';
import { renderDataHook } from '../../test/renderDataHook';
import { listStoredCatalogs } from '../database/catalogs';
import { useBlockedCircleIds } from '../hooks/useBlocks';
import { useCatalog, useCatalogProducts } from '../hooks/useCatalog';
import { useCheckActions } from '../hooks/useCheckActions';
import { useCheck, useChecks } from '../hooks/useChecks';
import { useRemoveSavedEvent } from '../hooks/useSavedEvents';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useUserData } from '../hooks/useUserData';
import { useDataServices } from './DataContext';
import { useSession } from './SessionContext';

// Otherwise a retry would send the queue, whichever trigger a test is about.
jest.mock('../utils/backoff', () => ({ getBackoffDelay: () => 3_600_000 }));

const EVENT_ID = 1;
const APPLE = { name: 'Apple', spaceCodes: ['East A-01'], products: [{ title: 'Zine' }] };
const BERRY = { name: 'Berry', spaceCodes: ['East A-02'] };
const spaceCodes = ['East A-01', 'East A-02', 'East A-03'];

function createRoutes() {
  return {
    'GET /events/1/catalog': createCatalogResponse([APPLE, BERRY, { name: 'Cherry' }], { spaceCodes }),
    'GET /events/1/circle-details': { circles: [{ id: 1, bio: 'Hello' }] },
    'GET /circles/1/messages': { messages: [] },
    'GET /circles/2/messages': { messages: [] },
    'GET /checks': () => createChecksResponse([{ participationId: 1, colorLabel: 'blue', memo: 'New book' }]),
    'GET /blocks': { blocks: [{ userId: 'other-user', circleId: 3 }] },
  };
}

function createHangingRoutes() {
  const hangRequest = () => createDeferred().promise;
  return Object.fromEntries(Object.keys(createRoutes()).map((route) => [route, hangRequest]));
}

function useEventData() {
  return {
    ...useCatalog(EVENT_ID),
    ...useCheckActions(EVENT_ID),
    ...useSyncStatus(EVENT_ID),
    ...useUserData(),
    removeEvent: useRemoveSavedEvent().mutateAsync,
    checks: useChecks(EVENT_ID),
    products: useCatalogProducts(EVENT_ID, 1),
    blockedCircleIds: useBlockedCircleIds(),
    readDetail: useDataServices().circleDetailCache.readDetail,
  };
}

/** Opens the event online and waits until everything is stored. */
async function openEvent(options) {
  const routes = createRoutes();
  const app = await renderDataHook(useEventData, { routes, user: TEST_USER, ...options });
  await waitFor(async () => {
    expect(app.result.current.products).toHaveLength(1);
    expect(await app.result.current.readDetail(EVENT_ID, 1)).not.toBeNull();
  });
  return { ...app, routes };
}

async function restartApp(app, routes = {}) {
  await app.unmountAsync();
  return renderDataHook(useEventData, { routes, user: TEST_USER, adapters: { sqlite: app.adapters.sqlite } });
}

function expectData({ result }, expectedData) {
  return waitFor(() => expect(result.current).toMatchObject(expectedData));
}

describe('after a restart while every request hangs', () => {
  test('search finds a stored circle', async () => {
    const { result } = await restartApp(await openEvent(), createHangingRoutes());

    await waitFor(() => expect(result.current.catalog?.searchParticipations({ query: 'ber' })).toEqual([2]));
  });

  test('the hall layout is available', async () => {
    const { result } = await restartApp(await openEvent(), createHangingRoutes());

    await waitFor(() => expect(result.current.catalog?.getHallLayout('East', 1).spaces).toHaveLength(3));
  });

  test('a check is added to the stored checks', async () => {
    const app = await restartApp(await openEvent(), createHangingRoutes());

    await act(() => app.result.current.checkCircle(2));

    await expectData(app, { checks: [{ memo: 'New book' }, { participationId: 2 }], pendingCount: 1 });
  });

  test('a blocked circle is still blocked', async () => {
    await expectData(await restartApp(await openEvent(), createHangingRoutes()), {
      blockedCircleIds: new Set([3]),
    });
  });
});

describe('a queued edit is sent', () => {
  let app;

  beforeEach(async () => {
    app = await openEvent();
    await act(() => app.result.current.checkCircle(2));
    await expectData(app, { isOffline: true, pendingCount: 1 });
    app.routes['PUT /checks'] = { rejections: [] };
  });

  test('at the next launch, although its event is not open', async () => {
    await app.unmountAsync();

    const { requests } = await renderDataHook(useUserData, {
      routes: app.routes,
      user: TEST_USER,
      adapters: { sqlite: app.adapters.sqlite },
    });

    await waitFor(() => expect(requests.map((request) => request.route)).toContain('PUT /checks'));
  });

  test('on returning to the foreground', async () => {
    await act(async () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));

    await expectData(app, { isOffline: false, pendingCount: 0 });
  });

  test('on reconnect', async () => {
    const [reportState] = NetInfo.addEventListener.mock.lastCall;

    await act(async () => [false, true].forEach((isConnected) => reportState({ isConnected })));

    await expectData(app, { pendingCount: 0 });
  });

  test('by syncAllEvents', async () => {
    expect(await act(() => app.result.current.syncAllEvents())).toBe(0);
  });
});

test('a 503 shows the queued edit as waiting, like a network error', async () => {
  const app = await openEvent();
  const refusal = refuseWith(503, { code: 'unavailable', message: 'Temporarily unavailable.' });
  for (const route of Object.keys(app.routes)) app.routes[route] = refusal;

  await act(() => app.result.current.checkCircle(2));

  await expectData(app, { isOffline: true, pendingCount: 1 });
});

describe('after a restart with an unreadable catalog.db', () => {
  let restartedApp;

  beforeEach(async () => {
    const app = await openEvent();
    await act(() => app.result.current.checkCircle(2));
    // Background tasks log the unreadable file.
    jest.spyOn(console, 'warn').mockImplementation();
    await app.adapters.sqlite.corruptDatabase('catalog.db');
    restartedApp = await restartApp(app, createRoutes());
  });

  afterEach(() => console.warn.mockRestore());

  test('the catalog is downloaded again', async () => {
    await expectData(restartedApp, { catalog: { participationCount: 3 }, products: [{ title: 'Zine' }] });
  });

  test('checks and their queued edits are kept', async () => {
    await expectData(restartedApp, {
      checks: [{ participationId: 1 }, { participationId: 2 }],
      pendingCount: 1,
    });
  });
});

test('an edit that a full disk refuses does not show as stored', async () => {
  const app = await openEvent();
  app.adapters.sqlite.setDiskFull(true);

  const isStored = await act(() => app.result.current.updateCheck(1, { memo: 'Changed' }));

  expect(isStored).toBe(false);
  expect(app.result.current.checks).toMatchObject([{ memo: 'New book' }]);
});

test('a catalog that is open when its removal ends is downloaded again', async () => {
  const { result, routes } = await openEvent();
  routes['GET /events/1/catalog'] = createCatalogResponse([APPLE], { spaceCodes, catalogVersion: 2 });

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
  response.resolve(createCatalogResponse([APPLE], { spaceCodes }));
  await act(() => Promise.allSettled([download, removal]));

  expect(await listStoredCatalogs(result.current.catalogDatabase)).toEqual([]);
});

test('unmounting the app aborts a catalog download', async () => {
  const response = createDeferred();
  const { result, unmountAsync } = await renderDataHook(useDataServices, {
    routes: { 'GET /events/1/catalog': () => response.promise },
  });
  const { catalogUpdater, catalogDatabase } = result.current;
  const settledDownload = Promise.allSettled([catalogUpdater.updateCatalog(EVENT_ID)]);

  await unmountAsync();
  response.resolve(createCatalogResponse([APPLE], { spaceCodes }));
  await settledDownload;

  expect(await listStoredCatalogs(catalogDatabase)).toEqual([]);
});

test('a catalog update that was queued before a sign-in downloads the details of checked circles', async () => {
  const response = createDeferred();
  const routes = { ...createRoutes(), 'GET /events/1/catalog': () => response.promise };
  const { result } = await renderDataHook(() => ({ ...useDataServices(), ...useSession() }), { routes });
  await act(async () => {
    result.current.catalogUpdater.updateCatalog(EVENT_ID);
  });
  result.current.catalogUpdater.updateCatalog(EVENT_ID);
  await act(() => result.current.startSession({ token: 'test-token', user: TEST_USER }));
  await act(() => result.current.syncEngine.syncEvent(EVENT_ID));

  const update = result.current.catalogUpdater.updateCatalog(EVENT_ID);
  response.resolve(createCatalogResponse([APPLE], { spaceCodes }));
  await act(() => update);

  await waitFor(async () =>
    expect(await result.current.circleDetailCache.readDetail(EVENT_ID, 1)).toEqual({ id: 1, bio: 'Hello' }),
  );
});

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

test('Undo restores an unchecked circle at its position, with its color and memo', async () => {
  const app = await openEvent();
  await act(() => app.result.current.checkCircle(2));
  await act(() => app.result.current.uncheckCircle(1));

  await pressButton('Undo');

  await expectData(app, {
    checks: [{ participationId: 1, colorLabel: 'blue', memo: 'New book' }, { participationId: 2 }],
    pendingCount: 3,
  });
});

test('a live update marks a product as sold out', async () => {
  const app = await openEvent();
  app.routes['GET /events/1/catalog'] = createDeltaResponse([
    { ...APPLE, products: [{ title: 'Zine', soldOut: true }] },
  ]);

  await app.sendLiveUpdate({ type: 'catalog', eventId: EVENT_ID });

  await expectData(app, { products: [{ soldOut: true }] });
});

test('a checked circle that moves is flagged with its previous space', async () => {
  const app = await openEvent();
  app.routes['GET /events/1/catalog'] = createDeltaResponse([{ ...APPLE, spaceCodes: ['East A-03'] }], {
    spaceCodes,
  });

  await act(() => app.result.current.refetch());

  await expectData(app, { checks: [{ participationId: 1, previousSpaceCode: 'East A-01' }] });
});

test('toggling a check re-renders only its row', async () => {
  function Row({ participationId }) {
    useCheck(EVENT_ID, participationId);
    useCheckActions(EVENT_ID);
    return null;
  }
  const onRender = jest.fn();
  const children = [1, 2, 3].map((participationId) => (
    <Profiler key={participationId} id={`row ${participationId}`} onRender={onRender}>
      <Row participationId={participationId} />
    </Profiler>
  ));
  const app = await openEvent({ children });
  onRender.mockClear();

  await act(() => app.result.current.checkCircle(2));
  await expectData(app, { isOffline: true, pendingCount: 1 });

  expect(onRender.mock.calls.map(([profilerId]) => profilerId)).toEqual(['row 2']);
});

test("NetInfo probes the app's own server", async () => {
  await openEvent();

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});
