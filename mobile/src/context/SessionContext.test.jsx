import { screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../test/deferred';
import { refuseWith } from '../../test/httpStub';
import { fillField, pressButton, submitSignInForm } from '../../test/interactions';
import { renderApp, TEST_USER } from '../../test/renderApp';

const UNAUTHORIZED = refuseWith(401, { code: 'unauthorized', message: 'Please sign in.' });

async function dismissSignIn() {
  await screen.findByText(/Your session has ended/);
  await pressButton('Back');
}

test('a 401 clears the token and opens Sign in', async () => {
  const { adapters } = await renderApp({ user: TEST_USER, routes: { 'GET /me': UNAUTHORIZED } });

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
  expect(await adapters.tokenStorage.getToken()).toBeNull();
});

test('a 401 that arrives before the navigator is ready opens Sign in', async () => {
  const path = createDeferred();
  const { adapters } = await renderApp({
    path: path.promise,
    user: TEST_USER,
    routes: { 'GET /me': UNAUTHORIZED },
  });
  await waitFor(async () => expect(await adapters.tokenStorage.getToken()).toBeNull());

  path.resolve('');

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
});

describe('a form whose save gets a 401', () => {
  beforeEach(async () => {
    const routes = { 'PATCH /me': UNAUTHORIZED, 'POST /auth/login': { token: 'new-token', user: TEST_USER } };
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
  await renderApp({ path, user: TEST_USER, routes: { 'GET /me': () => account.promise.then(UNAUTHORIZED) } });
  await screen.findByText(headerText);
  account.resolve();

  await dismissSignIn();

  expect(await screen.findByText('This page belongs to your account.')).toBeVisible();
});
