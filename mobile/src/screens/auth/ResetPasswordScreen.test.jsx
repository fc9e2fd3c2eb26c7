import { screen, waitFor } from '@testing-library/react-native';
import { listRequestBodies, refuseWith } from '../../../test/httpStub';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp, TEST_USER } from '../../../test/renderApp';

const CONFIRM_ROUTE = 'POST /auth/password-reset/confirm';

async function requestCode(routes) {
  const device = await renderApp({
    path: 'forgot-password',
    routes: { 'POST /auth/password-reset': null, ...routes },
  });
  await fillField('Email', ' attendee@example.com');
  await pressButton('Send code');
  return device;
}

async function submitCode(code) {
  await fillField('8-digit code', code);
  await fillField('New password', 'new password');
  await pressButton('Set password and sign in');
}

test('a valid code signs in', async () => {
  const { adapters } = await requestCode({ [CONFIRM_ROUTE]: { token: 'reset-token', user: TEST_USER } });

  await submitCode('１２３４ ５６７８');

  await waitFor(async () => expect(await adapters.tokenStorage.getToken()).toBe('reset-token'));
});

test('a used code signs nobody in', async () => {
  const refusal = refuseWith(422, { code: 'invalid_reset_code', message: 'No longer valid.', field: 'code' });
  const { adapters } = await requestCode({ [CONFIRM_ROUTE]: refusal });

  await submitCode('12345678');

  await screen.findByText('No longer valid.');
  expect(await adapters.tokenStorage.getToken()).toBeNull();
});

test('an incomplete code does not use an attempt', async () => {
  const { requests } = await requestCode();

  await submitCode('1234567');

  expect(await screen.findByText('Enter the 8 digits from the email.')).toBeVisible();
  expect(listRequestBodies(requests, CONFIRM_ROUTE)).toEqual([]);
});

test('a rate limit shows the time to wait', async () => {
  const refusal = refuseWith(429, { code: 'rate_limited', message: 'Try again in 12 minutes.' });

  await requestCode({ 'POST /auth/password-reset': refusal });

  expect(await screen.findByText('Try again in 12 minutes.')).toBeVisible();
});
