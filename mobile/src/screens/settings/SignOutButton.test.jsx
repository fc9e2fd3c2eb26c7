import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { failAsyncStorageRemovals } from '../../../test/asyncStorage';
import { createChecksResponse } from '../../../test/catalogFixtures';
import { createRepresentativeRoutes } from '../../../test/circleFixtures';
import { CIRCLE_PATH, createCirclePageRoutes } from '../../../test/circlePageFixtures';
import { openDeepLink } from '../../../test/deviceEvents';
import { listRequestBodies } from '../../../test/httpStub';
import { spyOnImageCache } from '../../../test/imageCache';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';
import { createTestSqlite } from '../../../test/sqlite';
import { listStoredCatalogs } from '../../database/catalogs';
import { countPendingChanges } from '../../database/checklists';
import { readCircleDetail } from '../../database/circleDetails';
import { createDatabases } from '../../database/schema';
import { writeInputDraft } from '../../services/draftStorage';

async function confirmSignOut() {
  await pressButton('Sign out');
  await pressButton('Sign out now');
}

/** Opens Settings on a phone whose queue holds one check. */
async function renderWithUnsentCheck(routes) {
  const circleRoutes = createCirclePageRoutes({ 'GET /checks': createChecksResponse() });
  const device = await renderApp({ path: CIRCLE_PATH, user: TEST_USER, routes: circleRoutes });
  await pressControl('radio', 'Blue');
  await screen.findByRole('checkbox', { name: 'Checked' });
  return restartApp(device.adapters, { path: 'settings', routes });
}

async function renderWithCorruptDatabase() {
  const sqlite = createTestSqlite();
  await sqlite.corruptDatabase('user.db');
  return renderApp({ path: 'settings', user: TEST_USER, adapters: { sqlite } });
}

async function expectSignedOut({ adapters }) {
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await adapters.tokenStorage.getToken()).toBeNull();
}

async function discardAndSignOut(device) {
  await confirmSignOut();
  await pressButton('Discard and sign out');
  await expectSignedOut(device);
}

beforeEach(() => {
  // Background tasks log the storage failures that these tests cause.
  jest.spyOn(console, 'warn').mockImplementation();
  spyOnImageCache();
});

test('signing out works offline', async () => {
  const device = await renderApp({ path: 'settings', user: TEST_USER });

  await confirmSignOut();

  await expectSignedOut(device);
});

test('signing out revokes the session on the server', async () => {
  const { requests } = await renderApp({
    path: 'settings',
    user: TEST_USER,
    routes: { 'POST /auth/logout': null },
  });

  await confirmSignOut();

  const findRevocation = () => requests.find(({ route }) => route === 'POST /auth/logout');
  await waitFor(() => expect(findRevocation()?.headers.Authorization).toBe('Bearer test-token'));
});

test('signing out clears the image cache', async () => {
  await renderApp({ path: 'settings', user: TEST_USER });

  await confirmSignOut();

  await waitFor(() => expect(Image.clearDiskCache).toHaveBeenCalledTimes(1));
});

test('queued changes are sent before signing out', async () => {
  const routes = {};
  const device = await renderWithUnsentCheck(routes);
  await pressButton('Sign out');
  Object.assign(routes, {
    'GET /checks': createChecksResponse(),
    'PUT /checks': { serverTime: new Date().toISOString(), rejections: [] },
  });

  await pressButton('Sign out now');

  await expectSignedOut(device);
  expect(listRequestBodies(device.requests, 'PUT /checks')).toMatchObject([
    { edits: [{ colorLabel: 'blue' }] },
  ]);
});

test('an unsent change keeps the session until the user discards it', async () => {
  const { adapters } = await renderWithUnsentCheck();

  await confirmSignOut();

  expect(await screen.findByText('Discard 1 unsent change?')).toBeOnTheScreen();
  expect(await adapters.tokenStorage.getToken()).toBe('test-token');
});

test('a discarded change is gone when the same user returns', async () => {
  const device = await renderWithUnsentCheck();
  await discardAndSignOut(device);

  const restartedDevice = await restartApp(device.adapters, { path: 'settings', user: TEST_USER });
  await confirmSignOut();

  await expectSignedOut(restartedDevice);
});

test('signing out erases the stored profile', async () => {
  const device = await renderApp({
    path: 'my-circle',
    user: TEST_USER,
    routes: createRepresentativeRoutes(),
  });
  await screen.findByText('夜間飛行社');
  await pressControl('tab', 'Settings');
  await confirmSignOut();
  await expectSignedOut(device);

  await restartApp(device.adapters, { path: 'my-circle', user: TEST_USER });

  expect(await screen.findByText('No connection')).toBeVisible();
});

test('a corrupt user.db keeps the session until the user discards its changes', async () => {
  const { adapters } = await renderWithCorruptDatabase();

  await confirmSignOut();

  expect(await screen.findByText('Discard any unsent changes?')).toBeOnTheScreen();
  expect(await adapters.tokenStorage.getToken()).toBe('test-token');
});

test('signing out replaces a corrupt user.db, so the next session can store a check', async () => {
  const device = await renderWithCorruptDatabase();
  await discardAndSignOut(device);

  await restartApp(device.adapters, { path: CIRCLE_PATH, user: TEST_USER, routes: createCirclePageRoutes() });
  await pressControl('radio', 'Blue');

  expect(await screen.findByRole('checkbox', { name: 'Checked' })).toBeVisible();
});

test('a draft that cannot be removed does not make sign-out delete the catalogs', async () => {
  const device = await renderWithUnsentCheck();
  await writeInputDraft(TEST_USER.id, 'memo.1', 'New book');
  failAsyncStorageRemovals();

  await discardAndSignOut(device);

  const { catalogDatabase } = createDatabases(device.adapters.sqlite);
  expect(await listStoredCatalogs(catalogDatabase)).toMatchObject([{ eventId: 1 }]);
});

test('an event whose catalog was deleted by a sign-out on a full disk needs a connection', async () => {
  const routes = createCirclePageRoutes({ 'GET /checks': createChecksResponse() });
  const device = await renderApp({ path: CIRCLE_PATH, user: TEST_USER, routes });
  await screen.findByRole('radio', { name: 'Blue' });
  await openDeepLink('settings');
  delete routes['GET /events/1/catalog'];
  device.adapters.sqlite.setDiskFull(true);
  await confirmSignOut();
  await expectSignedOut(device);

  await openDeepLink(CIRCLE_PATH);

  expect(await screen.findByText('No connection')).toBeVisible();
});

describe('on a full disk', () => {
  let device;

  beforeEach(async () => {
    device = await renderWithUnsentCheck();
    device.adapters.sqlite.setDiskFull(true);
  });

  function restartAsOtherUser() {
    return restartApp(device.adapters, { path: 'settings', user: { ...TEST_USER, id: 'other-user' } });
  }

  function countQueuedChanges() {
    return countPendingChanges(createDatabases(device.adapters.sqlite).userDatabase, TEST_USER.id);
  }

  test("signing out erases the user's checks", async () => {
    await discardAndSignOut(device);

    expect(await countQueuedChanges()).toBe(0);
  });

  test('a draft that cannot be removed does not block signing out', async () => {
    await writeInputDraft(TEST_USER.id, 'memo.1', 'New book');
    failAsyncStorageRemovals();

    await discardAndSignOut(device);

    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
  });

  test('signing out erases the circle details that the user has seen', async () => {
    await discardAndSignOut(device);

    const { catalogDatabase } = createDatabases(device.adapters.sqlite);
    expect(await readCircleDetail(catalogDatabase, { userId: TEST_USER.id, eventId: 1 }, 1)).toBeNull();
  });

  test("signing out keeps another user's queue if deleting the downloads frees space", async () => {
    const { sqlite, fileStorage } = device.adapters;
    const restartedDevice = await restartAsOtherUser();
    await pressButton('Sign out');
    jest.spyOn(fileStorage, 'deleteAllFiles').mockImplementation(async () => sqlite.setDiskFull(false));

    await pressButton('Sign out now');

    await expectSignedOut(restartedDevice);
    expect(await countQueuedChanges()).toBe(1);
  });

  test("signing out fails instead of deleting another user's queue", async () => {
    await restartAsOtherUser();

    await confirmSignOut();

    await screen.findByText(/This phone is out of storage/);
    expect(await countQueuedChanges()).toBe(1);
  });
});
