import { createTestCatalog } from '../../../test/catalogFixtures';
import { listRouteStops } from '../routeStops';
import { computeRouteSteps } from './routeSteps';

function computeSteps(spaceCodes, hall, signal) {
  const catalog = createTestCatalog(spaceCodes.map((code) => ({ spaceCodes: [code] })));
  const checks = spaceCodes.map((_, index) => ({ participationId: index + 1, colorLabel: 'red' }));
  const stops = listRouteStops(checks, catalog, 1);
  return computeRouteSteps(
    { hallLayout: catalog.getHallLayout(hall, 1), hall, stops, startSpaceIds: null },
    signal,
  );
}

const EAST_WEST_EAST = ['East A-01', 'East A-02', 'West B-01', 'East A-03'];

test('stop numbers run through the day, across halls', async () => {
  const steps = await computeSteps(EAST_WEST_EAST, 'East');

  expect(steps.map((step) => step.stopNumber)).toEqual([1, 2, 4]);
});

test('the last stop before another hall points to that hall', async () => {
  const steps = await computeSteps(EAST_WEST_EAST, 'East');

  expect(steps.map((step) => step.nextHall)).toEqual([null, 'West', null]);
});

test('a leg starts at the previous stop', async () => {
  const [first, second] = await computeSteps(EAST_WEST_EAST, 'East');

  expect(second.leg.points[0]).toEqual(first.point);
});

test('no leg connects two stops with another hall between them', async () => {
  const [, beforeWest, afterWest] = await computeSteps(EAST_WEST_EAST, 'East');

  expect(afterWest.leg.points).not.toContainEqual(beforeWest.point);
});

test('stops after the hundredth have a position but no leg', async () => {
  const spaceCodes = Array.from({ length: 101 }, (_, index) => `East A-${index + 1}`);

  const steps = await computeSteps(spaceCodes, 'East');

  expect(steps.filter((step) => step.leg === null)).toMatchObject([{ stopNumber: 101, point: { x: 1005 } }]);
});

test('an aborted computation rejects', async () => {
  await expect(computeSteps(EAST_WEST_EAST, 'East', AbortSignal.abort())).rejects.toMatchObject({
    name: 'AbortError',
  });
});
