import { screen, waitFor } from '@testing-library/react-native';
import { createCatalogResponse } from '../../test/catalogFixtures';
import { changeAppState } from '../../test/deviceEvents';
import { pressButton, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { renderMap } from '../../test/renderMap';
import { LISTINGS, listRowNames, renderMyChecks } from '../../test/renderMyChecks';

const DAY_1_MORNING = '2037-08-14T08:00+09:00';
const DAY_1_EVENING = '2037-08-14T23:59+09:00';
const DAY_2_MORNING = '2037-08-15T08:00+09:00';

beforeEach(() => jest.spyOn(Date, 'now'));
afterEach(() => Date.now.mockRestore());

async function renderCirclesOnDay1() {
  Date.now.mockReturnValue(Date.parse(DAY_1_MORNING));
  const routes = { 'GET /events/1/catalog': createCatalogResponse(LISTINGS) };
  await renderApp({ path: 'events/1/circles', routes });
  await screen.findByText('3 circles');
  return routes;
}

async function resumeAppAt(timestamp) {
  await changeAppState('background');
  Date.now.mockReturnValue(Date.parse(timestamp));
  await changeAppState('active');
}

test('Circles moves from day 1 to day 2 overnight', async () => {
  await renderCirclesOnDay1();

  await resumeAppAt(DAY_2_MORNING);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Check Records');
});

test('a selected day is kept while the date does not change', async () => {
  await renderCirclesOnDay1();
  await pressButton(/^Day/);
  await pressControl('radio', 'All days');

  await resumeAppAt(DAY_1_EVENING);

  expect(screen.getByText('4 circles')).toBeVisible();
});

test("Circles moves to day 2 as soon as the organizer moves the event's dates", async () => {
  const routes = await renderCirclesOnDay1();
  const event = { startDate: '2037-08-13', endDate: '2037-08-14' };
  routes['GET /events/1/catalog'] = createCatalogResponse(LISTINGS, { catalogVersion: 2, event });

  await resumeAppAt(DAY_1_MORNING);

  await screen.findByText('Thu 13 – Fri 14 August');
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Check Records');
});

test('My checks moves to the new day', async () => {
  const { routes } = await renderMyChecks({ checks: [{ participationId: 1 }, { participationId: 4 }] });
  await waitFor(() => expect(listRowNames()).toEqual(['Lamp', 'Records']));
  routes['GET /checks'].serverTime = DAY_2_MORNING;

  await resumeAppAt(DAY_2_MORNING);

  expect(listRowNames()).toEqual(['Records']);
});

test("the map moves to the hall of the new day's first stop", async () => {
  await renderMap({ checks: [{ participationId: 1 }, { participationId: 4, day: 2 }] });

  await resumeAppAt(DAY_2_MORNING);

  expect(screen.getByRole('img', { name: /^Map of West, day 2/ })).toBeVisible();
});
