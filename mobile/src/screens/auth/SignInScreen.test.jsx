import { screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../../test/deferred';
import { refuseWith } from '../../../test/httpStub';
import { fillField, pressButton, submitSignInForm } from '../../../test/interactions';
import { renderApp, TEST_USER } from '../../../test/renderApp';

const WRONG_PASSWORD = refuseWith(422, { code: 'invalid_credentials', message: 'Wrong email or password.' });
const UNAUTHORIZED = refuseWith(401, { code: 'unauthorized', message: 'Sign in to continue.' });
const SESSION = { token: 'new-token', user: TEST_USER };

test('signing in stores the token', async () => {
  const { adapters } = await renderApp({ path: 'sign-in', routes: { 'POST /auth/login': SESSION } });

  await submitSignInForm();

  await waitFor(() => expect(screen.queryByText('Welcome back')).not.toBeOnTheScreen());
  expect(await adapters.tokenStorage.getToken()).toBe('new-token');
});

test('a wrong password is a form error, not an expired session', async () => {
  await renderApp({ path: 'sign-in', routes: { 'POST /auth/login': WRONG_PASSWORD } });

  await submitSignInForm();

  expect(await screen.findByText('Wrong email or password.')).toBeVisible();
  expect(screen.queryByText(/Your session has ended/)).not.toBeOnTheScreen();
});

test('an unreachable server shows a retry message', async () => {
  await renderApp({ path: 'sign-in' });

  await submitSignInForm();

  expect(await screen.findByText(/Check your connection and try again/)).toBeVisible();
});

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

test('a form keeps its input while an expired session is renewed', async () => {
  const routes = { 'PATCH /me': UNAUTHORIZED, 'POST /auth/login': SESSION };
  await renderApp({ path: 'settings/display-name', user: TEST_USER, routes });
  await fillField('Display name', 'Haruka');
  await pressButton('Save');

  await submitSignInForm();

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Haruka');
});
