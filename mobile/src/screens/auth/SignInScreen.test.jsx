import { screen, waitFor } from '@testing-library/react-native';
import { createEventsResponse } from '../../../test/catalogFixtures';
import { refuseWith } from '../../../test/httpStub';
import { submitSignInForm } from '../../../test/interactions';
import { renderApp, TEST_USER } from '../../../test/renderApp';

const WRONG_PASSWORD = refuseWith(422, { code: 'invalid_credentials', message: 'Wrong email or password.' });
const SESSION = { token: 'new-token', user: TEST_USER };

test('signing in stores the token', async () => {
  const { adapters } = await renderApp({ path: 'sign-in', routes: { 'POST /auth/login': SESSION } });

  await submitSignInForm();

  await waitFor(() => expect(screen.queryByText('Welcome back')).not.toBeOnTheScreen());
  expect(await adapters.tokenStorage.getToken()).toBe('new-token');
});

test('signing in leads to Events when no screen has asked for it', async () => {
  const routes = { 'POST /auth/login': SESSION, 'GET /events': createEventsResponse([]) };
  await renderApp({ path: 'sign-in', routes });

  await submitSignInForm();

  await waitFor(() => expect(screen.queryByText('Welcome back')).not.toBeOnTheScreen());
  expect(await screen.findByText('No events yet')).toBeVisible();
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
