import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refuseWith } from '../../../test/httpStub';
import { renderApp, TEST_USER } from '../../../test/renderApp';

async function submitCredentials() {
  fireEvent.changeText(await screen.findByLabelText('Email'), 'attendee@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'test password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in stores the token', async () => {
  const routes = { 'POST /auth/login': { token: 'new-token', user: TEST_USER } };
  const { adapters } = await renderApp({ path: 'sign-in', routes });

  await submitCredentials();

  await waitFor(() => expect(screen.queryByText('Welcome back')).toBeNull());
  expect(await adapters.tokenStorage.getToken()).toBe('new-token');
});

test('a wrong password shows the message of the server', async () => {
  const refusal = refuseWith(422, { code: 'invalid_credentials', message: 'Wrong email or password.' });
  await renderApp({ path: 'sign-in', routes: { 'POST /auth/login': refusal } });

  await submitCredentials();

  expect(await screen.findByText('Wrong email or password.')).toBeVisible();
});

test('an unreachable server shows a retry message', async () => {
  await renderApp({ path: 'sign-in' });

  await submitCredentials();

  expect(await screen.findByText(/Check your connection and try again/)).toBeVisible();
});
