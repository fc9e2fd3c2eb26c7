import { screen, waitFor } from '@testing-library/react-native';
import { createRepresentativeRoutes } from '../../test/circleFixtures';
import { createDeferred } from '../../test/deferred';
import { refuseAsUnauthorized } from '../../test/httpStub';
import { spyOnImageCache } from '../../test/imageCache';
import { dismissSignIn, fillField, pressButton, submitSignInForm } from '../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../test/renderApp';
import { createDatabases } from '../database/schema';
import { readUserResource } from '../database/userData';

test('a 401 opens Sign in', async () => {
  await renderApp({ user: TEST_USER, routes: { 'GET /me': refuseAsUnauthorized } });

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});

test('a 401 clears the token', async () => {
  const { adapters } = await renderApp({ user: TEST_USER, routes: { 'GET /me': refuseAsUnauthorized } });

  await waitFor(async () => expect(await adapters.tokenStorage.getToken()).toBeNull());
});

test('a 401 that arrives before the navigator is ready opens Sign in', async () => {
  const path = createDeferred();
  const { adapters } = await renderApp({
    path: path.promise,
    user: TEST_USER,
    routes: { 'GET /me': refuseAsUnauthorized },
  });
  await waitFor(async () => expect(await adapters.tokenStorage.getToken()).toBeNull());

  path.resolve('');

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});

describe('a form whose save gets a 401', () => {
  beforeEach(async () => {
    const routes = {
      'PATCH /me': refuseAsUnauthorized,
      'POST /auth/login': { token: 'new-token', user: TEST_USER },
    };
    await renderApp({ path: 'settings/display-name', user: TEST_USER, routes });
    await fillField('Display name', 'Haruka');
    await pressButton('Save');
  });

  test('keeps its input while the session is renewed', async () => {
    await submitSignInForm();

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Haruka');
  });

  test('asks to try again once the session is renewed', async () => {
    await submitSignInForm();

    expect(await screen.findByText('You are signed in again. Try once more.')).toBeVisible();
  });

  test('can open Sign in again after it was dismissed', async () => {
    await dismissSignIn();

    await pressButton('Sign in');

    expect(await screen.findByText('Welcome back')).toBeVisible();
  });
});

test.each([
  ['my-circle/messages', 'Sent to your circle'],
  ['settings/data-deletion', 'Data deletion'],
])('the open screen %s offers Sign in after the session has expired', async (path, headerText) => {
  const account = createDeferred();
  await renderApp({
    path,
    user: TEST_USER,
    routes: { 'GET /me': () => account.promise.then(refuseAsUnauthorized) },
  });
  await screen.findByText(headerText);
  account.resolve();

  await dismissSignIn();

  expect(await screen.findByText('This page belongs to your account.')).toBeVisible();
});

describe('after a 401, the stored profile', () => {
  /** Resolves to a function that reads the profile from the device. */
  async function expireSession(user) {
    spyOnImageCache();
    const { adapters } = await renderApp({ path: 'my-circle', user, routes: createRepresentativeRoutes() });
    await screen.findByText('夜間飛行社');
    await restartApp(adapters, { routes: { 'GET /me': refuseAsUnauthorized } });
    await screen.findByText(/Your session has ended/);
    return () => readUserResource(createDatabases(adapters.sqlite).userDatabase, user.id, 'ownCircle');
  }

  test('is kept', async () => {
    const readProfile = await expireSession(TEST_USER);

    expect(await readProfile()).toMatchObject({ value: { name: '夜間飛行社' } });
  });

  test('is erased if the user had requested deletion', async () => {
    const readProfile = await expireSession({ ...TEST_USER, deletionRequestedAt: '2027-01-02T00:00:00Z' });

    await waitFor(async () => expect(await readProfile()).toBeNull());
  });
});
