import { waitFor } from '@testing-library/react-native';
import { useDataServices } from '../src/context/DataContext';
import { useBlockedCircleIds } from '../src/hooks/useBlocks';
import { useCatalog, useCatalogProducts } from '../src/hooks/useCatalog';
import { useCheckActions } from '../src/hooks/useCheckActions';
import { useChecks } from '../src/hooks/useChecks';
import { useRemoveSavedEvent } from '../src/hooks/useSavedEvents';
import { useSyncStatus } from '../src/hooks/useSyncStatus';
import { useUserData } from '../src/hooks/useUserData';
import { createCatalogResponse, createChecksResponse } from './catalogFixtures';
import { createDeferred } from './deferred';
import { TEST_USER } from './renderApp';
import { renderDataHook } from './renderDataHook';

export const EVENT_ID = 1;
export const APPLE = { name: 'Apple', spaceCodes: ['East A-01'], products: [{ title: 'Zine' }] };
const BERRY = { name: 'Berry', spaceCodes: ['East A-02'] };
export const SPACE_CODES = ['East A-01', 'East A-02', 'East A-03'];

export function createRoutes() {
  return {
    'GET /events/1/catalog': createCatalogResponse([APPLE, BERRY, { name: 'Cherry' }], {
      spaceCodes: SPACE_CODES,
    }),
    'GET /events/1/circle-details': { circles: [{ id: 1, bio: 'Hello' }] },
    'GET /circles/1/messages': { messages: [] },
    'GET /circles/2/messages': { messages: [] },
    'GET /checks': () => createChecksResponse([{ participationId: 1, colorLabel: 'blue', memo: 'New book' }]),
    'GET /blocks': { blocks: [{ userId: 'other-user', circleId: 3 }] },
  };
}

export function createHangingRoutes() {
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
export async function openEvent(options) {
  const routes = createRoutes();
  const app = await renderDataHook(useEventData, { routes, user: TEST_USER, ...options });
  await waitFor(async () => {
    expect(app.result.current.products).toHaveLength(1);
    expect(await app.result.current.readDetail(EVENT_ID, 1)).not.toBeNull();
  });
  return { ...app, routes };
}

export async function restartApp(app, routes = {}) {
  await app.unmountAsync();
  return renderDataHook(useEventData, { routes, user: TEST_USER, adapters: { sqlite: app.adapters.sqlite } });
}

export function expectData({ result }, expectedData) {
  return waitFor(() => expect(result.current).toMatchObject(expectedData));
}
