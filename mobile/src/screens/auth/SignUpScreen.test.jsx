import { act, screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../../test/deferred';
import { listRequestBodies, refuseWith } from '../../../test/httpStub';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, TEST_USER } from '../../../test/renderApp';

async function submitForm({ displayName = 'Haruka', password = 'test password' } = {}) {
  await fillField('Display name', displayName);
  await fillField('Email', 'haruka@example.com');
  await fillField('Password', password);
  await pressButton('Sign up');
}

test('a password of 7 characters is refused before a request', async () => {
  const { requests } = await renderApp({ path: 'sign-up' });

  await submitForm({ password: '1234567' });

  expect(await screen.findByText('Use at least 8 characters.')).toBeVisible();
  expect(listRequestBodies(requests, 'POST /auth/signup')).toEqual([]);
});

test('a display name of 41 characters is refused with the limit', async () => {
  await renderApp({ path: 'sign-up' });

  await submitForm({ displayName: '𠮷'.repeat(41) });

  expect(await screen.findByText('Use at most 40 characters.')).toBeVisible();
});

test('the refusal of a taken address ends when the address changes', async () => {
  const refusal = refuseWith(409, { code: 'email_taken', message: 'Already registered.', field: 'email' });
  await renderApp({ path: 'sign-up', routes: { 'POST /auth/signup': refusal } });
  await submitForm();
  await screen.findByText('Already registered.');

  await fillField('Email', 'aoi@example.com');

  await waitFor(() => expect(screen.queryByText('Already registered.')).not.toBeOnTheScreen());
});

test('the privacy notice opens with the address of the operator', async () => {
  const routes = { 'GET /service-info': { contactEmail: 'support@example.com', socialProviders: [] } };
  await renderApp({ path: 'sign-up', routes });

  await pressControl('link', 'Privacy notice');

  expect(await screen.findByText('support@example.com')).toBeVisible();
});

describe('a sign-up that succeeds behind the privacy notice', () => {
  async function signUpBehindNotice() {
    const response = createDeferred();
    const routes = { 'POST /auth/signup': () => response.promise };
    const { requests } = await renderApp({ path: 'sign-up', routes });
    await submitForm();
    await pressControl('link', 'Privacy notice');
    await act(async () => response.resolve({ token: 'new-token', user: TEST_USER }));
    await waitFor(() => expect(requests.map(({ route }) => route)).toContain('GET /me'));
  }

  test('does not close the notice', async () => {
    await signUpBehindNotice();

    expect(screen.getByRole('heading', { name: 'Privacy notice' })).toBeVisible();
  });

  test('closes its form when the notice closes', async () => {
    await signUpBehindNotice();

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Events' })).toBeVisible();
  });
});
