import { screen, waitFor } from '@testing-library/react-native';
import { listRequestBodies, refuseWith } from '../../../test/httpStub';
import { fillField, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';

jest.mock('expo-constants', () => jest.requireActual('../../../test/mocks/expoConstants'));

function renderSettings(routes, user = TEST_USER) {
  return renderApp({
    path: 'settings',
    user,
    routes: { 'GET /me': user, 'PATCH /me': ({ body }) => ({ ...user, ...body }), ...routes },
  });
}

test('the theme can be changed without an account', async () => {
  await renderApp({ path: 'settings' });
  await pressButton(/Theme/);

  await pressControl('radio', 'Dark');

  await waitFor(() =>
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F1F5F9' }),
  );
});

test('the chosen language becomes the mail language', async () => {
  const { requests } = await renderSettings();
  await pressButton(/Language/);

  await pressControl('radio', '日本語');

  await screen.findByRole('heading', { name: '設定' });
  await waitFor(() => expect(listRequestBodies(requests, 'PATCH /me')).toEqual([{ language: 'ja' }]));
});

test('the version of the app is shown', async () => {
  await renderSettings();

  expect(await screen.findByText(/^Meguri \d+\.\d+\.\d+$/)).toBeVisible();
});

test('a name changed on another phone is still shown after an offline restart', async () => {
  const { adapters } = await renderSettings({ 'GET /me': { ...TEST_USER, displayName: 'Haruka' } });
  await screen.findByText('Haruka');

  await restartApp(adapters, { path: 'settings' });

  expect(await screen.findByText('Haruka')).toBeVisible();
});

test('a saved display name shows on the account card', async () => {
  await renderSettings();
  await pressButton('Display name');

  await fillField('Display name', 'Haruka');
  await pressButton('Save');

  expect(await screen.findByText('Haruka')).toBeVisible();
});

test('a wrong current password keeps the session', async () => {
  const refusal = refuseWith(422, {
    code: 'wrong_current_password',
    message: 'Incorrect.',
    field: 'currentPassword',
  });
  const { adapters } = await renderSettings({ 'PUT /me/password': refusal });
  await pressButton('Change password');

  await fillField('Current password', 'wrong password');
  await fillField('New password', 'new password');
  await pressButton('Save');

  expect(await screen.findByText('Incorrect.')).toBeVisible();
  expect(await adapters.tokenStorage.getToken()).toBe('test-token');
});

test('a social account has no password to change', async () => {
  await renderSettings({}, { ...TEST_USER, email: null, hasPassword: false });

  await screen.findByText('Social account');
  expect(screen.queryByText('Change password')).not.toBeOnTheScreen();
});

test('"Download my data" shares the export as a JSON file', async () => {
  const { adapters } = await renderSettings({ 'GET /me/export': { records: {} } });

  await pressButton(/Download my data/);

  const expectedFile = {
    fileName: 'meguri-data.json',
    mimeType: 'application/json',
    text: '{\n  "records": {}\n}',
  };
  await waitFor(() => expect(adapters.documents.shareTextFile).toHaveBeenCalledWith(expectedFile));
});

describe('data deletion', () => {
  const routes = { 'POST /deletion-requests': { ...TEST_USER, deletionRequestedAt: '2020-03-04T11:00:00Z' } };

  async function openConfirmation() {
    await pressButton('Request data deletion');
    await screen.findByText('Right away');
    await pressButton('Request data deletion');
  }

  test('cancelling the confirmation requests nothing', async () => {
    const { requests } = await renderSettings(routes);
    await openConfirmation();

    await pressButton('Cancel');

    expect(listRequestBodies(requests, 'POST /deletion-requests')).toHaveLength(0);
  });

  test('Settings shows the date of a confirmed request', async () => {
    await renderSettings(routes);
    await openConfirmation();

    await pressButton('Delete my data');
    await screen.findByText(/We received your request/);
    await pressButton('Back');

    expect(await screen.findByText('On Wed 4 March 2020')).toBeVisible();
  });
});
