import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { CIRCLE_PATH, createCirclePageRoutes } from '../../../test/circlePageFixtures';
import { failWithNetworkError, listRequestBodies, refuseAsUnauthorized } from '../../../test/httpStub';
import { spyOnImageCache } from '../../../test/imageCache';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';

const ADULT_USER = { ...TEST_USER, adultConfirmed: true };
const UPDATE_ROUTES = { 'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }) };

async function toggleAdultContent() {
  await pressControl('switch', /Show adult content/);
}

/** Opens Settings on a phone that has stored a circle's artworks as an adult viewer. */
async function renderWithStoredArtworks(routes) {
  const { adapters } = await renderApp({
    path: CIRCLE_PATH,
    user: ADULT_USER,
    routes: createCirclePageRoutes(),
  });
  await screen.findByText('Lanterns');
  return restartApp(adapters, { path: 'settings', routes });
}

async function expectAdultContentErased({ adapters }) {
  await waitFor(() => expect(Image.clearDiskCache).toHaveBeenCalled());
  await restartApp(adapters, { path: CIRCLE_PATH, user: TEST_USER });
  expect(await screen.findByText('The profile and images need a connection.')).toBeVisible();
}

beforeEach(spyOnImageCache);

test('adult content stays off without the age confirmation', async () => {
  const { requests } = await renderApp({ path: 'settings', user: TEST_USER, routes: UPDATE_ROUTES });

  await toggleAdultContent();
  await pressButton('Cancel');

  expect(listRequestBodies(requests, 'PATCH /me')).toEqual([]);
});

test('confirming the age turns adult content on', async () => {
  await renderApp({ path: 'settings', user: TEST_USER, routes: UPDATE_ROUTES });

  await toggleAdultContent();
  await pressButton('I am 18 or older');

  expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
});

test('the switch shows an opt-in whose response was lost', async () => {
  const account = { ...TEST_USER };
  function updateWithoutResponse({ body }) {
    Object.assign(account, body);
    failWithNetworkError();
  }
  const routes = { 'GET /me': account, 'PATCH /me': updateWithoutResponse };
  await renderApp({ path: 'settings', user: TEST_USER, routes });

  await toggleAdultContent();
  await pressButton('I am 18 or older');

  expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
});

test('opting out offline asks for a connection', async () => {
  await renderApp({ path: 'settings', user: ADULT_USER });

  await toggleAdultContent();

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
});

test('opting out erases stored adult content', async () => {
  const device = await renderWithStoredArtworks(UPDATE_ROUTES);

  await toggleAdultContent();

  await expectAdultContentErased(device);
});

test('opting out on another phone erases stored adult content', async () => {
  const device = await renderWithStoredArtworks({ 'GET /me': TEST_USER });

  await expectAdultContentErased(device);
});

test('an expired session erases stored adult content', async () => {
  const device = await renderWithStoredArtworks({ 'GET /me': refuseAsUnauthorized });

  await expectAdultContentErased(device);
});
