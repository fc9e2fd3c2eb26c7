import { screen } from '@testing-library/react-native';
import { createArtwork, createRepresentativeRoutes, OWN_CIRCLE } from '../../../test/circleFixtures';
import { resumeApp } from '../../../test/deviceEvents';
import { refuseWith } from '../../../test/httpStub';
import { pressButton } from '../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';

test('signed out, the tab explains what it is for', async () => {
  await renderApp({ path: 'my-circle' });

  expect(await screen.findByText('Run your own circle')).toBeVisible();
});

test('a user without a circle is offered to set one up', async () => {
  await renderApp({
    path: 'my-circle',
    user: TEST_USER,
    routes: createRepresentativeRoutes({ circle: null }),
  });

  expect(await screen.findByText('Set up my circle')).toBeVisible();
});

test('after a failed load, "Try again" shows the circle', async () => {
  const routes = {};
  await renderApp({ path: 'my-circle', user: TEST_USER, routes });
  await screen.findByText('No connection');

  Object.assign(routes, createRepresentativeRoutes());
  await pressButton('Try again');

  expect(await screen.findByText('夜間飛行社')).toBeVisible();
});

test.each([
  ['my-circle', 'GET /me/circle'],
  ['my-circle', 'GET /me/artworks'],
  ['my-circle', 'GET /applications'],
  ['my-circle/artworks', 'GET /me/artworks'],
])('%s says why a refresh by %s failed', async (path, route) => {
  const artworks = [createArtwork()];
  const routes = createRepresentativeRoutes({ artworks });
  await renderApp({ path, user: TEST_USER, routes });
  await screen.findByText('Night sky');
  routes[route] = refuseWith(500, { code: 'internal', message: 'Server error.' });

  await resumeApp();

  expect(await screen.findByText('Server error.')).toBeVisible();
});

test.each([
  ['the profile', OWN_CIRCLE, '夜間飛行社'],
  ['the offer to set up a circle', null, 'Set up my circle'],
])('%s shows after an offline restart', async (_, circle, expectedText) => {
  const routes = createRepresentativeRoutes({ circle });
  const { adapters } = await renderApp({ path: 'my-circle', user: TEST_USER, routes });
  await screen.findByText(expectedText);

  await restartApp(adapters, { path: 'my-circle' });

  expect(await screen.findByText(expectedText)).toBeVisible();
});
