import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { listRequestBodies, refuseWith } from '../../../test/httpStub';
import { pressButton } from '../../../test/interactions';
import { createCircleRoutes } from '../../../test/messageFixtures';
import { renderApp, TEST_USER } from '../../../test/renderApp';

const CIRCLE_PATH = 'events/1/circles/1';
const ADULT_USER = { ...TEST_USER, adultConfirmed: true };
const UPDATE_ROUTES = { 'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }) };

async function toggleAdultContent() {
  fireEvent.press(await screen.findByRole('switch', { name: /Show adult content/ }));
}

/** Opens Settings on a phone that has stored a circle's artworks as an adult viewer. */
async function renderWithStoredArtworks(routes) {
  const { adapters } = await renderApp({ path: CIRCLE_PATH, user: ADULT_USER, routes: createCircleRoutes() });
  await screen.findByText('Lanterns');
  await screen.unmountAsync();
  return renderApp({ path: 'settings', user: ADULT_USER, routes, adapters: { sqlite: adapters.sqlite } });
}

async function expectAdultContentErased({ adapters }) {
  await waitFor(() => expect(Image.clearDiskCache).toHaveBeenCalled());
  await screen.unmountAsync();
  await renderApp({ path: CIRCLE_PATH, user: TEST_USER, adapters: { sqlite: adapters.sqlite } });
  expect(await screen.findByText('The profile and images need a connection.')).toBeVisible();
}

beforeEach(() => {
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockReset().mockResolvedValue(true);
});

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
  const device = await renderWithStoredArtworks({ 'GET /me': { ...TEST_USER, language: 'en' } });

  await expectAdultContentErased(device);
});

test('an expired session erases stored adult content', async () => {
  const refusal = refuseWith(401, { code: 'unauthorized', message: 'Sign in to continue.' });

  const device = await renderWithStoredArtworks({ 'GET /me': refusal });

  await expectAdultContentErased(device);
});
