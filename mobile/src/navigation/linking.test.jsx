import { screen } from '@testing-library/react-native';
import { createCatalogResponse, createEventsResponse } from '../../test/catalogFixtures';
import {
  createArtwork,
  createRepresentativeRoutes,
  createSubmittedApplication,
} from '../../test/circleFixtures';
import { openDeepLink } from '../../test/deviceEvents';
import { fillField, pressButton } from '../../test/interactions';
import { renderApp, TEST_USER } from '../../test/renderApp';

const ROUTES = {
  'GET /events': createEventsResponse([]),
  'GET /events/1/catalog': createCatalogResponse([{ name: '星屑ランプ', spaceCodes: ['East A-01a'] }]),
};

test('a link opens the circle while the app is running', async () => {
  await renderApp({ routes: ROUTES });
  await screen.findByText('No events yet');

  await openDeepLink('events/1/circles/1');

  expect(await screen.findByRole('heading', { name: '星屑ランプ' })).toBeVisible();
});

test('Back leads to Events after a link has launched the app', async () => {
  await renderApp({ path: 'events/1/circles/1', routes: ROUTES });
  await screen.findByRole('heading', { name: '星屑ランプ' });

  await pressButton('Back');

  expect(await screen.findByText('No events yet')).toBeVisible();
});

test.each([
  'events/abc/circles/1',
  'events/1/circles/1.5',
  'events/-1/map',
  'events/99999999999999999999/map',
  'events/%E0/circles',
])('the malformed link %s launches the app at Events', async (path) => {
  await renderApp({ path, routes: ROUTES });

  expect(await screen.findByText('No events yet')).toBeVisible();
});

test.each(['events/abc/circles/1', 'social-sign-in?code=abc'])(
  'the link %s leaves the current screen open',
  async (path) => {
    await renderApp({ path: 'events/1/circles/1', routes: ROUTES });
    await screen.findByRole('heading', { name: '星屑ランプ' });

    await openDeepLink(path);

    expect(screen.getByRole('heading', { name: '星屑ランプ' })).toBeVisible();
  },
);

test('an open sheet does not cover the screen that a link opens', async () => {
  await renderApp({ path: 'events/1/circles', routes: ROUTES });
  await pressButton('Day');
  await screen.findByTestId('modal');

  await openDeepLink('events/1/circles/1');

  expect(screen.queryByTestId('modal', { includeHiddenElements: true })).toBeNull();
});

test('a confirmation does not carry over to the record that a link opens', async () => {
  const applications = [createSubmittedApplication(), createSubmittedApplication({ id: 2 })];
  const routes = createRepresentativeRoutes({ applications });
  await renderApp({ path: 'applications/1', user: TEST_USER, routes });
  await pressButton('Cancel application');

  await openDeepLink('applications/2');

  expect(screen.queryByRole('button', { name: 'Yes, cancel it' })).toBeNull();
});

describe('with typed text in a form', () => {
  beforeEach(async () => {
    await renderApp({ path: 'settings/display-name', user: TEST_USER, routes: ROUTES });
    await fillField('Display name', 'Haruka');
  });

  test('a link to that form does not open it a second time', async () => {
    await openDeepLink('settings/display-name');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Haruka');
  });

  test('a link that would close the form from below another screen continues after Discard', async () => {
    await openDeepLink('privacy');
    await openDeepLink('');

    await pressButton('Discard');

    expect(await screen.findByText('No events yet')).toBeVisible();
  });

  test('a link that would close two forms asks once for each', async () => {
    await openDeepLink('settings/password');
    await fillField('Current password', 'test password');
    await openDeepLink('');

    await pressButton('Discard');
    await pressButton('Discard');

    expect(await screen.findByText('No events yet')).toBeVisible();
  });
});

test("a link that would close a form asks once the form's open sheet has closed", async () => {
  const artworks = [createArtwork()];
  const routes = createRepresentativeRoutes({ artworks });
  await renderApp({ path: 'my-circle/artworks/edit/7', user: TEST_USER, routes });
  await fillField('Title', 'Morning sky');
  await pressButton('Delete artwork');
  await openDeepLink('');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeVisible();
});
