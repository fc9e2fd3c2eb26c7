import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { createCatalogResponse, createChecksResponse } from '../../../test/catalogFixtures';
import { createDeferred } from '../../../test/deferred';
import { resumeApp } from '../../../test/deviceEvents';
import { listRequestBodies, refuseWith } from '../../../test/httpStub';
import { listImageUris } from '../../../test/images';
import { pressButton, pressControl, submitSignInForm } from '../../../test/interactions';
import { renderApp, TEST_USER } from '../../../test/renderApp';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
// On a busy machine the real value can elapse while a test withholds `GET /checks`.
jest.mock('../../constants/timeouts', () => ({
  ...jest.requireActual('../../constants/timeouts'),
  FIRST_SYNC_TIMEOUT_MS: 60_000,
}));

const CATALOG = createCatalogResponse([
  { name: '星屑ランプ', repNameKana: 'やまだ', spaceCodes: ['East A-01a'] },
  { name: '山と珈琲', repName: '峰まこと', genre: 'Poetry', spaceCodes: ['East B-02a', 'East B-02b'] },
  { name: '海猫通信', day: 2, spaceCodes: ['West あ-01a'] },
]);

async function renderCircles({ user, routes: routeOverrides } = {}) {
  const routes = { 'GET /events/1/catalog': CATALOG, ...routeOverrides };
  return { ...(await renderApp({ path: 'events/1/circles', user, routes })), routes };
}

async function refreshCatalog(routes, response) {
  routes['GET /events/1/catalog'] = response;
  await resumeApp();
}

async function findOnlyResult() {
  await screen.findByText('1 circle');
  return screen.getByRole('checkbox');
}

test.each([
  ['ヤマダ', '星屑ランプ'],
  ['b2', '山と珈琲'],
])('searching for %s finds %s', async (query, expectedName) => {
  await renderCircles();

  await fireEventAsync.changeText(await screen.findByRole('searchbox'), query);

  expect(await findOnlyResult()).toHaveAccessibleName(`Check ${expectedName}`);
});

test.each([
  ['Day', 'Day 2', '海猫通信'],
  ['Hall', 'West', '海猫通信'],
  ['Genre', 'Poetry', '山と珈琲'],
])('the %s filter "%s" leaves %s', async (filterName, optionName, expectedName) => {
  await renderCircles();

  await pressButton(filterName);
  await pressControl('radio', optionName);

  expect(await findOnlyResult()).toHaveAccessibleName(`Check ${expectedName}`);
});

test.each([
  ['Day', 'Day 2'],
  ['Hall', 'West'],
  ['Genre', 'Poetry'],
])('the %s filter "%s" is cleared when the organizer removes that value', async (filterName, optionName) => {
  const { routes } = await renderCircles();
  await pressButton(filterName);
  await pressControl('radio', optionName);
  const listings = [{ spaceCodes: ['East A-01a'] }, { spaceCodes: ['East A-01b'] }];

  await refreshCatalog(
    routes,
    createCatalogResponse(listings, { catalogVersion: 2, event: { endDate: '2037-08-14' } }),
  );

  expect(await screen.findByText('2 circles')).toBeVisible();
});

test('the Hall filter is cleared when its chip disappears with the last other hall', async () => {
  const { routes } = await renderCircles();
  await pressButton('Hall');
  await pressControl('radio', 'West');
  const listings = [{ spaceCodes: ['West あ-01a'] }, { spaceCodes: [] }];

  await refreshCatalog(routes, createCatalogResponse(listings, { catalogVersion: 2 }));

  expect(await screen.findByText('2 circles')).toBeVisible();
});

test('the Checked filter leaves checked circles', async () => {
  await renderCircles({
    user: TEST_USER,
    routes: { 'GET /checks': createChecksResponse([{ participationId: 2 }]) },
  });

  await pressControl('switch', 'Checked');

  expect(await findOnlyResult()).toHaveAccessibleName('Check 山と珈琲');
});

test('a search without results names the query', async () => {
  await renderCircles();

  await fireEventAsync.changeText(await screen.findByRole('searchbox'), 'ぬぬぬ');

  expect(await screen.findByText(/Nothing matches “ぬぬぬ”/)).toBeVisible();
});

test('a query of only spaces is not named when the filters leave no circle', async () => {
  await renderCircles();
  await pressControl('switch', 'Checked');

  await fireEventAsync.changeText(screen.getByRole('searchbox'), '  ');

  expect(await screen.findByText('No circle matches these filters.')).toBeVisible();
});

test('"Clear filters" shows every circle again', async () => {
  await renderCircles();
  await fireEventAsync.changeText(await screen.findByRole('searchbox'), 'ぬぬぬ');

  await pressButton('Clear filters');

  expect(await screen.findByText('3 circles')).toBeVisible();
});

describe('a search whose only match is on another day', () => {
  beforeEach(async () => {
    await renderCircles();
    await pressButton('Day');
    await pressControl('radio', 'Day 1');
    await fireEventAsync.changeText(screen.getByRole('searchbox'), '海猫');
  });

  test('names the filters as the reason', async () => {
    expect(await screen.findByText('No circle matches these filters.')).toBeVisible();
  });

  test('shows that match after "Clear filters"', async () => {
    await pressButton('Clear filters');

    expect(await findOnlyResult()).toHaveAccessibleName('Check 海猫通信');
  });
});

test('a server error during a refresh is shown above the stored circles', async () => {
  const { routes } = await renderCircles();
  await screen.findByText('3 circles');

  await refreshCatalog(routes, refuseWith(500, { code: 'internal', message: 'The server failed.' }));

  expect(await screen.findByText('The server failed.')).toBeVisible();
  expect(screen.getByText('3 circles')).toBeVisible();
});

test('the grid groups cuts by block', async () => {
  await renderCircles();

  await pressButton('Show as grid');

  expect(await screen.findByText('East · Block B')).toBeOnTheScreen();
});

test.each([
  ['星屑ランプ', 'Touch and hold to uncheck.'],
  ['山と珈琲', 'Touch and hold to check.'],
])('the cut of %s in the grid has the hint "%s"', async (name, expectedHint) => {
  await renderCircles({
    user: TEST_USER,
    routes: { 'GET /checks': createChecksResponse([{ participationId: 1 }]) },
  });

  await pressButton('Show as grid');

  const tile = await screen.findByRole('button', { name: new RegExp(`^${name},`) });
  await waitFor(() => expect(tile).toHaveProp('accessibilityHint', expectedHint));
});

test('a star pressed while signed out is checked after signing in', async () => {
  await renderCircles({ routes: { 'POST /auth/login': { token: 'new-token', user: TEST_USER } } });
  await pressControl('checkbox', 'Check 星屑ランプ');

  await submitSignInForm();

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName('Check 星屑ランプ');
});

test("a star pressed while signed out becomes the last stop of the account's route", async () => {
  const checksResponse = createDeferred();
  const routes = {
    'POST /auth/login': { token: 'new-token', user: TEST_USER },
    'GET /checks': () => checksResponse.promise,
  };
  const { requests } = await renderCircles({ routes });
  await pressControl('checkbox', 'Check 星屑ランプ');
  await submitSignInForm();
  await screen.findByRole('checkbox', { name: 'Check 星屑ランプ' });

  await act(async () =>
    checksResponse.resolve(createChecksResponse([{ participationId: 2, sortOrder: 10 }])),
  );

  await waitFor(() =>
    expect(listRequestBodies(requests, 'PUT /checks')[0]).toMatchObject({
      edits: [{ participationId: 1, sortOrder: 20 }],
    }),
  );
});

test('a row opens the circle with its representative and space', async () => {
  await renderCircles();

  await pressButton('East B-02ab');

  await screen.findByRole('heading', { name: '山と珈琲' });
  expect(screen.getByText('峰まこと')).toBeVisible();
  expect(screen.getByText('East B-02ab')).toBeVisible();
});

test('a star gives haptic feedback', async () => {
  await renderCircles({ user: TEST_USER });
  impactAsync.mockClear();

  await pressControl('checkbox', 'Check 星屑ランプ');

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('the event is shown with its dates', async () => {
  await renderCircles();

  await screen.findByText('3 circles');
  expect(screen.getByText('Fri 14 – Sat 15 August 2037')).toBeVisible();
});

test('the event is shown with its banner', async () => {
  const catalog = createCatalogResponse([{}], { event: { bannerUrl: '/media/banner.jpg' } });

  await renderCircles({ routes: { 'GET /events/1/catalog': catalog } });

  await findOnlyResult();
  expect(listImageUris()).toContain('https://api.example.com/media/banner.jpg');
});

test('a row shows the thumbnail of its cut', async () => {
  const catalog = createCatalogResponse([{ cutUrl: '/media/lamp.jpg' }]);

  await renderCircles({ routes: { 'GET /events/1/catalog': catalog } });

  await findOnlyResult();
  expect(listImageUris()).toContain('https://api.example.com/media/thumbnails/lamp.jpg');
});
