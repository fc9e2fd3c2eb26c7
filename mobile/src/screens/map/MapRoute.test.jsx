import { screen } from '@testing-library/react-native';
import { changeAppState } from '../../../test/deviceEvents';
import { pressButton, pressControl } from '../../../test/interactions';
import { findCardText, IN_DRAWING, renderMap } from '../../../test/renderMap';

const TWO_EAST_STOPS = [{ participationId: 1 }, { participationId: 2 }];

async function renderRoute(checks, items) {
  await renderMap({ checks, items });
  await pressControl('switch', 'Route');
}

test('the route starts at the first check of the list', async () => {
  await renderRoute([{ participationId: 2 }, { participationId: 1 }]);

  expect(await findCardText('East A-14b')).toBeVisible();
});

test("visited, unplaced and other days' checks leave one stop, numbered 1", async () => {
  await renderRoute([
    { participationId: 1, visited: true },
    { participationId: 5, day: 2 },
    { participationId: 6 },
    { participationId: 3 },
  ]);

  await pressButton('Show the way to the next stop');

  const markers = await screen.findAllByTestId(/^map-stop-/, IN_DRAWING);
  expect(markers.map((marker) => marker.props.testID)).toEqual(['map-stop-1']);
});

test('the next-stop card lists what is still to buy, with the total', async () => {
  await renderRoute(TWO_EAST_STOPS, [
    { participationId: 1, title: 'New book', priceYen: 800, quantity: 2 },
    { participationId: 1, title: 'Sticker', status: 'bought' },
    { participationId: 2, title: 'Poster' },
  ]);

  expect(await findCardText('New book × 2')).toBeVisible();
  expect(await findCardText('¥1,600')).toBeVisible();
});

test('the next-stop card marks a planned product that is sold out', async () => {
  await renderRoute([{ participationId: 2 }], [{ participationId: 2, productId: 200, title: 'Postcard' }]);

  expect(await findCardText('Postcard (sold out)')).toBeVisible();
});

test.each(['Visited', 'Later'])('%s advances to the following stop', async (buttonName) => {
  await renderRoute(TWO_EAST_STOPS);

  await pressButton(buttonName);

  expect(await findCardText('East A-14b')).toBeVisible();
});

test.each(['Visited', 'Later'])('Undo after %s restores the stop', async (buttonName) => {
  await renderRoute(TWO_EAST_STOPS);
  await pressButton(buttonName);
  await findCardText('East A-14b');

  await pressButton('Undo');

  expect(await findCardText('East A-14a')).toBeVisible();
});

describe('while the clock does not advance', () => {
  beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime()));
  afterEach(() => Date.now.mockRestore());

  test('a second tap on Visited does not skip the following stop', async () => {
    await renderRoute(TWO_EAST_STOPS);
    await pressButton('Visited');
    await findCardText('East A-14b');

    await pressButton('Visited');

    expect(await findCardText('East A-14b')).toBeVisible();
  });
});

test("before the event, Route on a day without stops opens the first stop's day", async () => {
  await renderMap({ checks: [{ participationId: 1 }], query: '?participationId=5' });

  await pressControl('switch', 'Route');

  expect(await screen.findByRole('img', { name: /^Map of East, day 1/ })).toBeVisible();
});

describe('on day 2 of the event', () => {
  beforeEach(() => jest.spyOn(Date, 'now'));
  afterEach(() => Date.now.mockRestore());

  test('turning Route on does not open an unvisited stop of day 1', async () => {
    await renderMap({ checks: [{ participationId: 1 }, { participationId: 5, day: 2, visited: true }] });
    Date.now.mockReturnValue(Date.parse('2037-08-15T12:00+09:00'));
    await changeAppState('active');

    await pressControl('switch', 'Route');

    expect(await findCardText('Route finished')).toBeVisible();
  });
});

test('turning Route off removes the stop numbers', async () => {
  await renderRoute(TWO_EAST_STOPS);
  await screen.findByTestId('map-stop-1', IN_DRAWING);

  await pressControl('switch', 'Route');

  await screen.findByRole('switch', { name: 'Route', checked: false });
  expect(screen.queryByTestId('map-stop-1', IN_DRAWING)).toBeNull();
});

test('Later is disabled for the only stop', async () => {
  await renderRoute([{ participationId: 1 }]);

  expect(await screen.findByRole('button', { name: 'Later' })).toBeDisabled();
});

test('the last stop of a hall names the next hall', async () => {
  await renderRoute([{ participationId: 1 }, { participationId: 3 }]);

  expect(await findCardText('Next · 2 stops left · Then West')).toBeVisible();
});

test('visiting the last stop of a hall opens the next hall', async () => {
  await renderRoute([{ participationId: 1 }, { participationId: 3 }]);

  await pressButton('Visited');

  expect(await screen.findByRole('img', { name: /^Map of West/ })).toBeVisible();
});

test('visiting the last stop finishes the route', async () => {
  await renderRoute([{ participationId: 1, visited: true }, { participationId: 2 }]);

  await pressButton('Visited');

  expect(await findCardText('You visited 2 circles. Enjoy your finds!')).toBeVisible();
});

test('a route without checks explains how to add a stop', async () => {
  await renderRoute([]);

  expect(await findCardText('Nothing checked yet')).toBeVisible();
});
