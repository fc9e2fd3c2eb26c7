import { createTestCatalog } from '../../test/catalogFixtures';
import { shortenDays } from './shortenDays';

/** Circles 1 to 4 stand in one row on day 1, and circle 5 on day 2. */
const catalog = createTestCatalog(
  [1, 1, 1, 1, 2].map((day, index) => ({ day, spaceCodes: [`East A-0${index + 1}a`] })),
);

test('visited checks and those of other days keep their indexes', async () => {
  const checks = [
    { participationId: 2 },
    { participationId: 5 },
    { participationId: 1, visited: true },
    { participationId: 4, colorLabel: 'red' },
    { participationId: 3 },
  ];

  const { participationIds } = await shortenDays({ checks, catalog, days: [1], priorityColors: ['red'] });

  expect(participationIds).toEqual([4, 5, 1, 3, 2]);
});

test('the length ratio is 1 without any stop', async () => {
  const checks = [{ participationId: 1, visited: true }];

  expect(await shortenDays({ checks, catalog, days: [1, 2] })).toEqual({
    participationIds: [1],
    lengthRatio: 1,
  });
});

test('an order that already has its priority stops first is not replaced by a longer one', async () => {
  const entrance = { id: 1, hall: 'East', kind: 'entrance', label: '', x: 18, y: 20, w: 10, h: 4 };
  const listings = [1, 2, 3, 4].map((number) => ({ spaceCodes: [`East A-0${number}a`] }));
  const checks = [
    { participationId: 4, colorLabel: 'red' },
    { participationId: 2, colorLabel: 'red' },
    { participationId: 1 },
  ];

  const route = await shortenDays({
    checks,
    catalog: createTestCatalog(listings, { landmarks: [entrance] }),
    days: [1],
    priorityColors: ['red'],
  });

  expect(route).toEqual({ participationIds: [4, 2, 1], lengthRatio: 1 });
});

test('interleaved days are not regrouped when no day has a new order', async () => {
  const checks = [{ participationId: 1, colorLabel: 'red' }, { participationId: 5 }, { participationId: 2 }];

  const { participationIds } = await shortenDays({ checks, catalog, days: [1, 2], priorityColors: ['red'] });

  expect(participationIds).toEqual([1, 5, 2]);
});

describe('with stops in two halls', () => {
  const twoHallCatalog = createTestCatalog(
    ['East A-01a', 'East A-02a', 'West B-01a'].map((spaceCode) => ({ spaceCodes: [spaceCode] })),
  );

  test('an order without a return to a hall is shorter', async () => {
    const checks = [{ participationId: 1 }, { participationId: 3 }, { participationId: 2 }];

    const route = await shortenDays({ checks, catalog: twoHallCatalog, days: [1] });

    expect(route.participationIds).toEqual([1, 2, 3]);
    expect(route.lengthRatio).toBeCloseTo(0.5, 1);
  });

  test('a priority color that adds a return to a hall is longer', async () => {
    const checks = [
      { participationId: 1, colorLabel: 'red' },
      { participationId: 2 },
      { participationId: 3, colorLabel: 'red' },
    ];

    const route = await shortenDays({ checks, catalog: twoHallCatalog, days: [1], priorityColors: ['red'] });

    expect(route.participationIds).toEqual([1, 3, 2]);
    expect(route.lengthRatio).toBeCloseTo(2, 1);
  });
});
