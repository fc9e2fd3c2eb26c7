import { createHash } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { failWithNetworkError, listRequestBodies, refuseWith } from '../../../test/httpStub';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp, TEST_USER } from '../../../test/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('../../../test/mocks/expoCrypto'));
jest.mock('expo-constants', () => jest.requireActual('../../../test/mocks/expoConstants'));

const SESSION = { token: 'social-token', user: TEST_USER };
const refuseWithoutName = refuseWith(422, {
  code: 'display_name_required',
  message: 'Choose a name.',
  field: 'displayName',
});

function createRedirect(query) {
  return { type: 'success', url: `meguri://social-sign-in?${query}` };
}

async function continueWithProvider(routes) {
  const device = await renderApp({
    path: 'sign-in',
    routes: {
      'GET /service-info': {
        contactEmail: 'support@example.com',
        socialProviders: [{ id: 'local', name: 'Local ID' }],
      },
      'POST /auth/social/start': { authorizationUrl: 'https://id.example.com/authorize' },
      'POST /auth/social': SESSION,
      ...routes,
    },
  });
  await pressButton('Continue with Local ID');
  return device;
}

function expectSignedIn({ adapters }) {
  return waitFor(async () => expect(await adapters.tokenStorage.getToken()).toBe('social-token'));
}

beforeEach(() => {
  openAuthSessionAsync.mockReset().mockResolvedValue(createRedirect('code=single-use'));
});

test('the browser opens the page of the provider and returns to the app scheme', async () => {
  await expectSignedIn(await continueWithProvider());

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://id.example.com/authorize',
    'meguri://social-sign-in',
  );
});

test('the challenge is the base64url SHA-256 of the verifier', async () => {
  const device = await continueWithProvider();
  await expectSignedIn(device);

  const [{ codeChallenge }] = listRequestBodies(device.requests, 'POST /auth/social/start');
  const [{ codeVerifier }] = listRequestBodies(device.requests, 'POST /auth/social');
  expect(codeChallenge).toBe(createHash('sha256').update(codeVerifier).digest('base64url'));
});

test('the first use asks for a display name and exchanges the same code', async () => {
  const device = await continueWithProvider({
    'POST /auth/social': ({ body }) => (body.displayName ? SESSION : refuseWithoutName()),
  });

  await fillField('Display name', 'Haruka');
  await pressButton('Sign up');

  await expectSignedIn(device);
  const [grant, repeatedGrant] = listRequestBodies(device.requests, 'POST /auth/social');
  expect(repeatedGrant).toEqual({ ...grant, displayName: 'Haruka' });
});

test('closing the browser offers a retry that signs in', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'dismiss' });
  const device = await continueWithProvider();
  await screen.findByText('Sign-in was cancelled.');

  await pressButton('Try again');

  await expectSignedIn(device);
});

test.each([
  ['error=cancelled', 'Sign-in was cancelled.'],
  ['error=expired', 'The sign-in page was open for too long.'],
  ['error=provider_unreachable', 'The sign-in provider could not be reached.'],
  ['error=sign_in_failed', 'The provider could not confirm your sign-in.'],
])('a redirect with %s shows "%s"', async (query, expectedMessage) => {
  openAuthSessionAsync.mockResolvedValue(createRedirect(query));

  await continueWithProvider();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('an unreachable server opens no browser', async () => {
  await continueWithProvider({ 'POST /auth/social/start': failWithNetworkError });

  expect(await screen.findByText(/Check your connection and try again/)).toBeVisible();
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

test('a refused code signs nobody in', async () => {
  const refusal = refuseWith(422, { code: 'invalid_sign_in_code', message: 'This sign-in has expired.' });

  const { adapters } = await continueWithProvider({ 'POST /auth/social': refusal });

  expect(await screen.findByText('This sign-in has expired.')).toBeVisible();
  expect(await adapters.tokenStorage.getToken()).toBeNull();
});
