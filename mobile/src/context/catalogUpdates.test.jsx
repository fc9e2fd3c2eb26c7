import { act, waitFor } from '@testing-library/react-native';
import { createCatalogResponse, createDeltaResponse } from '../../test/catalogFixtures';
import { createDeferred } from '../../test/deferred';
import { APPLE, createRoutes, EVENT_ID, expectData, openEvent, SPACE_CODES } from '../../test/eventData';
import { TEST_USER } from '../../test/renderApp';
import { renderDataHook } from '../../test/renderDataHook';
import { listStoredCatalogs } from '../database/catalogs';
import { useDataServices } from './DataContext';
import { useSession } from './SessionContext';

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
    spaceCodes: SPACE_CODES,
  });

  await act(() => app.result.current.refetch());

  await expectData(app, { checks: [{ participationId: 1, previousSpaceCode: 'East A-01' }] });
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
  response.resolve(createCatalogResponse([APPLE], { spaceCodes: SPACE_CODES }));
  await act(() => update);

  await waitFor(async () =>
    expect(await result.current.circleDetailCache.readDetail(EVENT_ID, 1)).toEqual({ id: 1, bio: 'Hello' }),
  );
});

test('unmounting the app aborts a catalog download', async () => {
  const response = createDeferred();
  const { result, unmountAsync } = await renderDataHook(useDataServices, {
    routes: { 'GET /events/1/catalog': () => response.promise },
  });
  const { catalogUpdater, catalogDatabase } = result.current;
  const settledDownload = Promise.allSettled([catalogUpdater.updateCatalog(EVENT_ID)]);

  await unmountAsync();
  response.resolve(createCatalogResponse([APPLE], { spaceCodes: SPACE_CODES }));
  await settledDownload;

  expect(await listStoredCatalogs(catalogDatabase)).toEqual([]);
});
