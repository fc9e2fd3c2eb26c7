import { lightColors } from '@meguri/common/colors';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createCatalogResponse } from '../../../test/catalogFixtures';
import { openDeepLink } from '../../../test/deviceEvents';
import { pressButton, pressControl, submitSignInForm } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { findCardText, IN_DRAWING, renderMap } from '../../../test/renderMap';

async function tapMap(point) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, ...point }]),
  );
}

async function typeQuery(query) {
  const searchBox = screen.getByPlaceholderText('Circle or space');
  await fireEventAsync(searchBox, 'focus');
  await fireEventAsync.changeText(searchBox, query);
}

test('an event without a layout says that there is no map yet', async () => {
  const routes = { 'GET /events/1/catalog': createCatalogResponse([{ name: 'Unplaced Press' }]) };

  await renderApp({ path: 'events/1/map', routes });

  expect(await screen.findByText('No map yet')).toBeVisible();
});

test('a checked space is filled in its label color', async () => {
  await renderMap({ checks: [{ participationId: 1, colorLabel: 'blue' }] });

  expect(await screen.findByTestId('map-checks-blue', IN_DRAWING)).toHaveProp(
    'd',
    'M86 400.9H158.7V459.1H86Z',
  );
});

test('a visited space is faded', async () => {
  await renderMap({ checks: [{ participationId: 1, colorLabel: 'blue', visited: true }] });

  expect(await screen.findByTestId('map-checks-blue-dimmed', IN_DRAWING)).toHaveProp('fillOpacity', 0.32);
});

test('tapping a space shows its circle with the memo', async () => {
  await renderMap({ checks: [{ participationId: 2, memo: 'Ask about the reprint' }] });

  await tapMap({ x: 195, y: 430 });

  expect(await screen.findByTestId('map-card')).toHaveTextContent(
    /East A-14b.*Sakura Books.*Ask about the reprint/,
  );
});

test('tapping a vacant space says that it has no circle', async () => {
  await renderMap();

  await tapMap({ x: 260, y: 430 });

  expect(await findCardText('No circle here on this day')).toBeVisible();
});

test('tapping the floor closes the card', async () => {
  await renderMap({ query: '?participationId=1' });
  await findCardText('East A-14a');

  await tapMap({ x: 195, y: 150 });

  await waitFor(() => expect(screen.queryByTestId('map-card')).toBeNull());
});

test("the card's star checks the circle", async () => {
  await renderMap({ query: '?participationId=1' });

  await pressControl('checkbox', /Stardust Lamp/);

  expect(await screen.findByRole('img', { name: 'Map of East, day 1, with 1 checked circle' })).toBeVisible();
});

test("signing in from the card's star keeps the circle selected", async () => {
  await renderMap({ query: '?participationId=4', user: null });

  await pressControl('checkbox', /Saturn Records/);
  await submitSignInForm();

  expect(await screen.findByRole('checkbox', { name: /Saturn Records/, checked: true })).toBeVisible();
});

test('"Show on map" switches to the day and hall of the circle', async () => {
  await renderMap({ query: '?participationId=4' });

  expect(await screen.findByRole('img', { name: /^Map of West, day 2/ })).toBeVisible();
});

test('"Show on map" highlights only the side of the circle', async () => {
  await renderMap({ query: '?participationId=1' });

  expect(await screen.findByTestId('map-selection', IN_DRAWING)).toHaveProp('d', 'M86 400.9H158.7V459.1H86Z');
});

test('"Show on map" closes a search that was left open', async () => {
  await renderMap({ checks: [{ participationId: 3 }] });
  await typeQuery('zebra');

  await pressControl('tab', /My checks/);
  await pressButton('Drag to reorder Mountain Coffee');
  await pressButton('Show on map');

  expect(await screen.findByRole('img', { name: /^Map of West, day 1/ })).toBeVisible();
});

test('typing reopens a search that a link closed while its input had focus', async () => {
  await renderMap();
  await typeQuery('zebra');
  await openDeepLink('events/1/map?participationId=3');
  await screen.findByRole('img', { name: /^Map of West, day 1/ });

  await fireEventAsync.changeText(screen.getByPlaceholderText('Circle or space'), 'sakura');

  expect(screen.getByPlaceholderText('Circle or space')).toHaveDisplayValue('sakura');
});

test('the map shows only the checks of the chosen day', async () => {
  await renderMap({ checks: [{ participationId: 1 }, { participationId: 5, day: 2, colorLabel: 'purple' }] });
  await screen.findByTestId('map-checks-red', IN_DRAWING);

  await pressButton('Day: Day 1');
  await pressControl('radio', /Day 2/);

  await screen.findByTestId('map-checks-purple', IN_DRAWING);
  expect(screen.queryByTestId('map-checks-red', IN_DRAWING)).toBeNull();
});

test('choosing a search result jumps to its hall', async () => {
  await renderMap();

  await typeQuery('coffee');
  await pressButton('Mountain Coffee, West B-01a, Day 1');

  expect(await screen.findByRole('img', { name: /^Map of West, day 1/ })).toBeVisible();
});

test('a search without results names the query', async () => {
  await renderMap();

  await typeQuery('zebra');

  expect(await screen.findByText(/^Nothing matches “zebra”/)).toBeVisible();
});

test('the list alternative reads the space, stop number and color of a check', async () => {
  await renderMap({ checks: [{ participationId: 2, colorLabel: 'green' }] });
  await pressControl('switch', 'Route');

  await pressButton('Show this hall as a list');

  const rows = await screen.findAllByRole('button', {
    name: 'Sakura Books, East A-14b, Day 1, Stop 1, Green',
  });
  expect(rows[0]).toBeVisible();
});

test('a circle shows its cut on its table', async () => {
  await renderMap();

  expect(within(screen.getByTestId('map-viewport')).UNSAFE_getByType(Image).props.source.uri).toBe(
    'https://api.example.com/media/thumbnails/lamp.jpg',
  );
});

test('a blocked circle has no image on its table or card', async () => {
  await renderMap({ query: '?participationId=1', blocks: [{ userId: 'blocked-user', circleId: 1 }] });

  await findCardText('Comics · Blocked');

  expect(within(screen.getByTestId('map-viewport')).UNSAFE_queryAllByType(Image)).toHaveLength(0);
});

test("a blocked circle's cut is dimmed in the list", async () => {
  await renderMap({ blocks: [{ userId: 'blocked-user', circleId: 1 }] });

  await pressButton('Show this hall as a list');

  const row = await screen.findByRole('button', { name: 'Stardust Lamp, East A-14a, Day 1, Blocked' });
  expect(within(row).getByText('S', { includeHiddenElements: true })).toHaveStyle({
    color: lightColors.textSecondary,
  });
});

test('the back button closes the list and keeps the map', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderMap();
  await typeQuery('sakura');
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(await screen.findByRole('img', { name: /^Map of East/ })).toBeVisible();
});

test('a link to another screen opens while the list is open', async () => {
  await renderMap();
  await typeQuery('sakura');

  await openDeepLink('settings');

  expect(await screen.findByRole('tab', { name: 'Settings', selected: true })).toBeVisible();
});

describe('after a catalog update', () => {
  async function updateCatalog({ routes, sendLiveUpdate }, listings, options) {
    routes['GET /events/1/catalog'] = createCatalogResponse(listings, { catalogVersion: 2, ...options });
    await sendLiveUpdate({ type: 'catalog', eventId: 1 });
  }

  test('the map follows the selected circle to another hall', async () => {
    const app = await renderMap({ query: '?participationId=1' });

    await updateCatalog(app, [{ spaceCodes: ['West B-01b'] }], { spaceCodes: ['East A-14a', 'West B-01b'] });

    expect(await screen.findByRole('img', { name: /^Map of West, day 1/ })).toBeVisible();
  });

  test('a selected vacant space shows its new circle', async () => {
    const app = await renderMap();
    await tapMap({ x: 260, y: 430 });
    await findCardText('No circle here on this day');

    await updateCatalog(app, [{ name: 'Late Press', spaceCodes: ['East A-15a'] }], {
      spaceCodes: ['East A-14a', 'East A-14b', 'East A-15a'],
    });

    await waitFor(() => expect(screen.getByTestId('map-card')).toHaveTextContent(/Late Press/));
  });

  test('the map leaves a hall that no longer exists', async () => {
    const app = await renderMap();

    await updateCatalog(app, [{ spaceCodes: ['North A-14a'] }]);

    expect(await screen.findByRole('img', { name: /^Map of North, day 1/ })).toBeVisible();
  });

  test('the map leaves a day that no longer exists', async () => {
    const app = await renderMap({ query: '?participationId=5' });

    await updateCatalog(app, [{ spaceCodes: ['East A-14a'] }], { event: { endDate: '2037-08-14' } });

    expect(await screen.findByRole('img', { name: /^Map of East, day 1/ })).toBeVisible();
  });
});
