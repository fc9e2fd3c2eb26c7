import fc from 'fast-check';
import {
  createStops,
  createTwoIslandLayout,
  irregularHallArbitrary,
  regularHallArbitrary,
} from '../../../test/routingLayouts';
import { shortenRoute } from './shortenRoute';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };
const HALL_ID_STEP = 1000;

const hallArbitrary = fc.record({
  hallLayout: fc.oneof(regularHallArbitrary, irregularHallArbitrary),
  // Some of these IDs are not in the hall.
  spaceIds: fc.uniqueArray(fc.integer({ min: 1, max: 40 }), { maxLength: 15 }),
});
const hallsArbitrary = fc.array(hallArbitrary, { maxLength: 3 }).map((halls) =>
  halls.map(({ hallLayout, spaceIds }, index) => ({
    hallLayout,
    stops: createStops(spaceIds, index * HALL_ID_STEP),
  })),
);

function createHall(spaceIds, idOffset) {
  return { hallLayout: createTwoIslandLayout(), stops: createStops(spaceIds, idOffset) };
}

test('orders the stops of an aisle from the entrance', async () => {
  const { participationIds } = await shortenRoute({ halls: [createHall([5, 8, 6, 7])] });

  expect(participationIds).toEqual([8, 7, 6, 5]);
});

test('reports both lengths in table widths', async () => {
  expect(await shortenRoute({ halls: [createHall([5, 8, 6, 7])] })).toMatchObject({
    previousLength: 11.5,
    length: 5.5,
  });
});

test('keeps an order that cannot be shortened', async () => {
  const { participationIds } = await shortenRoute({ halls: [createHall([12, 8, 5, 9])] });

  expect(participationIds).toEqual([12, 8, 5, 9]);
});

test('starts at an end of the route in a hall without an entrance', async () => {
  const hall = { hallLayout: createTwoIslandLayout([]), stops: createStops([6, 8, 5, 7]) };

  expect((await shortenRoute({ halls: [hall] })).length).toBe(3);
});

test('finishes one hall before the next', async () => {
  const { participationIds } = await shortenRoute({ halls: [createHall([5, 8]), createHall([5, 8], 100)] });

  expect(participationIds).toEqual([8, 5, 108, 105]);
});

test('continues from the last priority stop', async () => {
  const { participationIds } = await shortenRoute({
    halls: [createHall([8, 6, 5, 7])],
    isPriorityStop: (stop) => stop.participationId === 5,
  });

  expect(participationIds).toEqual([5, 6, 7, 8]);
});

test('visits the priority stops of all halls first, then stays in the last of those halls', async () => {
  const { participationIds } = await shortenRoute({
    halls: [createHall([8, 5]), createHall([8, 5], 100)],
    isPriorityStop: (stop) => [5, 105].includes(stop.participationId),
  });

  expect(participationIds).toEqual([5, 105, 108, 8]);
});

test('starts at the entrance again on returning to a hall', async () => {
  const { participationIds } = await shortenRoute({
    halls: [createHall([5, 6, 7, 8]), createHall([5], 100)],
    isPriorityStop: (stop) => [5, 105].includes(stop.participationId),
  });

  expect(participationIds).toEqual([5, 105, 8, 7, 6]);
});

test('reordering keeps every stop exactly once', async () => {
  const property = fc.asyncProperty(hallsArbitrary, async (halls) => {
    const expectedIds = halls.flatMap((hall) => hall.stops.map((stop) => stop.participationId));

    const { participationIds } = await shortenRoute({
      halls,
      isPriorityStop: (stop) => stop.participationId % 3 === 0,
    });

    expect(participationIds.sort()).toEqual(expectedIds.sort());
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('reordering without priority stops never lengthens the route', async () => {
  const property = fc.asyncProperty(hallsArbitrary, async (halls) => {
    const { length, previousLength } = await shortenRoute({ halls });

    expect(length).toBeLessThanOrEqual(previousLength);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
