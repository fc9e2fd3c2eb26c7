import { act, waitFor } from '@testing-library/react-native';
import { refuseWith } from '../../test/httpStub';
import { TEST_USER } from '../../test/renderApp';
import { renderDataHook } from '../../test/renderDataHook';
import { useBlockedCircleIds, useUnblockUser } from './useBlocks';
import { useCircleDetail } from './useCircleDetail';
import { useUserData } from './useUserData';

const DETAIL = { id: 7, bio: 'Hello', products: [], artworks: [] };

function useCircleData() {
  return {
    ...useCircleDetail(1, 7),
    ...useUserData(),
    unblockUser: useUnblockUser().mutateAsync,
    blockedCircleIds: useBlockedCircleIds(),
  };
}

async function openCircle(routeOverrides) {
  const routes = { 'GET /circles/7': DETAIL, ...routeOverrides };
  const app = await renderDataHook(useCircleData, { routes, user: TEST_USER });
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

test('a circle that the server no longer shows leaves the cache', async () => {
  const app = await openCircle();
  app.routes['GET /circles/7'] = refuseWith(404, { code: 'not_found', message: 'Not found.' });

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

test('unblocking downloads the content that the server withheld', async () => {
  const { result, routes } = await openCircle({
    'GET /circles/7': { ...DETAIL, bio: '' },
    'GET /blocks': { blocks: [{ userId: 'owner', circleId: 7 }] },
  });
  await waitFor(() => expect(result.current.blockedCircleIds).toEqual(new Set([7])));
  Object.assign(routes, {
    'DELETE /blocks/owner': null,
    'GET /blocks': { blocks: [] },
    'GET /circles/7': DETAIL,
  });

  await act(() => result.current.unblockUser({ userId: 'owner', name: 'Yamada' }));

  await waitFor(() => expect(result.current.detail.bio).toBe('Hello'));
});
