import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createRepresentativeRoutes, OWN_CIRCLE } from '../../../test/circleFixtures';
import { createDeferred } from '../../../test/deferred';
import { openDeepLink } from '../../../test/deviceEvents';
import {
  failWithNetworkError,
  listRequestBodies,
  refuseAsUnauthorized,
  refuseWith,
} from '../../../test/httpStub';
import { fillField, pressButton, submitSignInForm } from '../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///icon.png', mimeType: 'image/png' }] }),
}));

const KANA_ERROR = 'Write the reading in hiragana or katakana.';

function renderEditor(routes) {
  const saveCircle = ({ body }) => ({ ...OWN_CIRCLE, ...body });
  return renderApp({
    path: 'my-circle/profile',
    user: TEST_USER,
    routes: { ...createRepresentativeRoutes(), 'PATCH /me/circle': saveCircle, ...routes },
  });
}

async function expireSessionAndSignIn(user) {
  await renderEditor({
    'PATCH /me/circle': refuseAsUnauthorized,
    'POST /auth/login': { token: 'new-token', user },
  });
  await fillField('Circle name', 'New name');
  await pressButton('Save');
  await submitSignInForm();
}

test('a reading is validated on blur, not while typing', async () => {
  await renderEditor();

  await fillField('Circle name reading', 'やk');
  expect(screen.queryByText(KANA_ERROR)).toBeNull();
  await fireEventAsync(screen.getByLabelText('Circle name reading'), 'blur');

  expect(await screen.findByText(KANA_ERROR)).toBeVisible();
});

test('a refusal that names a field replaces the hint of that field', async () => {
  const refusal = { code: 'invalid_field', field: 'repName', message: 'Use another name.' };
  await renderEditor({ 'PATCH /me/circle': refuseWith(422, refusal) });

  await pressButton('Save');

  expect(await screen.findByText('Use another name.')).toBeVisible();
  expect(screen.queryByText(/A pen name is fine/)).toBeNull();
});

test('a chosen icon is saved with the profile', async () => {
  const { requests } = await renderEditor({ 'POST /media': { url: '/media/icon.png' } });
  await pressButton('Choose image');
  await screen.findByText('Change image');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(listRequestBodies(requests, 'PATCH /me/circle')).toMatchObject([{ iconUrl: '/media/icon.png' }]);
});

test('only the edited fields are sent', async () => {
  const { requests } = await renderEditor();
  await fillField('Circle name', 'New name');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(listRequestBodies(requests, 'PATCH /me/circle')).toEqual([{ name: 'New name' }]);
});

test('an edit that is reverted after a lost response is sent again', async () => {
  const { requests } = await renderEditor({ 'PATCH /me/circle': failWithNetworkError });
  await fillField('Circle name', 'New name');
  await pressButton('Save');
  await screen.findByText(/Check your connection and try again/);
  await fillField('Circle name', '夜間飛行社');

  await pressButton('Save');

  await waitFor(() =>
    expect(listRequestBodies(requests, 'PATCH /me/circle')).toEqual([
      { name: 'New name' },
      { name: '夜間飛行社' },
    ]),
  );
});

test('a save that succeeds behind a deep link closes the form, not the linked screen', async () => {
  const response = createDeferred();
  await renderEditor({ 'PATCH /me/circle': () => response.promise });
  await fillField('Circle name', 'New name');
  await pressButton('Save');
  await openDeepLink('privacy');

  await act(async () => response.resolve({ ...OWN_CIRCLE, name: 'New name' }));
  await screen.findByText('Profile saved');

  expect(screen.getByRole('heading', { name: 'Privacy notice' })).toBeVisible();
  expect(screen.queryByLabelText('Circle name', { includeHiddenElements: true })).toBeNull();
});

test('blank links are not sent', async () => {
  const { requests } = await renderEditor();
  await pressButton('Add a link');
  await pressButton('Add a link');
  await fillField('Link 2', ' @yakan ');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(requests.find(({ route }) => route === 'PATCH /me/circle').body.links).toEqual(['@yakan']);
});

test('"Keep editing" after Back keeps the typed text', async () => {
  await renderEditor();
  await fillField('Circle name', 'New name');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Circle name')).toHaveDisplayValue('New name');
});

test('"Discard" after Back closes the editor', async () => {
  await renderEditor();
  await fillField('Circle name', 'New name');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Circle name')).toBeNull();
});

test('typed text is kept when the same user signs in after the session expires', async () => {
  await expireSessionAndSignIn(TEST_USER);

  expect(await screen.findByLabelText('Circle name')).toHaveDisplayValue('New name');
});

test('another user who signs in does not get the typed text', async () => {
  await expireSessionAndSignIn({ ...TEST_USER, id: '00000000-0000-4000-8000-000000000002' });

  expect(await screen.findByLabelText('Circle name')).toHaveDisplayValue('夜間飛行社');
});

test('a saved profile shows after an offline restart', async () => {
  const { adapters } = await renderEditor();
  await fillField('Circle name', 'New name');
  await pressButton('Save');
  await screen.findByText('Profile saved');

  await restartApp(adapters, { path: 'my-circle' });

  expect(await screen.findByText('New name')).toBeVisible();
});

describe('while the refresh of a stored profile hangs', () => {
  let response;

  function finishRefresh() {
    return act(async () =>
      response.resolve({ circle: { ...OWN_CIRCLE, name: 'Remote name', repName: 'Yuu' } }),
    );
  }

  beforeEach(async () => {
    const routes = createRepresentativeRoutes();
    await renderApp({ path: 'my-circle', user: TEST_USER, routes });
    await screen.findByText('夜間飛行社');
    response = createDeferred();
    routes['GET /me/circle'] = () => response.promise;
    await openDeepLink('my-circle/profile');
  });

  test('the form opens at once', () => {
    expect(screen.getByLabelText('Circle name')).toHaveDisplayValue('夜間飛行社');
  });

  test('an untouched field takes the value that arrives', async () => {
    await finishRefresh();

    expect(await screen.findByDisplayValue('Remote name')).toBeVisible();
  });

  test('typed text is kept when the response arrives', async () => {
    await fillField('Circle name', 'Typed name');

    await finishRefresh();

    await screen.findByDisplayValue('Yuu');
    expect(screen.getByLabelText('Circle name')).toHaveDisplayValue('Typed name');
  });

  test('a value that arrives does not count as an unsaved change', async () => {
    await finishRefresh();
    await screen.findByDisplayValue('Remote name');

    await pressButton('Back');

    expect(screen.queryByLabelText('Circle name')).toBeNull();
  });
});
