import { createTestCatalog } from '../../test/catalogFixtures';
import { indexStopNumbers, listRouteStops } from './routeStops';

const catalog = createTestCatalog([
  { day: 1, spaceCodes: ['East A-1'] },
  { day: 2, spaceCodes: ['East A-2'] },
  { day: 1 },
  { day: 1, spaceCodes: ['West A-1'] },
]);

test.each([
  ['a visited check', { participationId: 1, visited: true }],
  ['a circle on another day', { participationId: 2 }],
  ['an unplaced circle', { participationId: 3 }],
  [
    'a withdrawn circle that the catalog still lists',
    { participationId: 1, withdrawnAt: '2027-01-01T00:00:00Z' },
  ],
  ['a circle that the catalog no longer lists', { participationId: 99 }],
])('the route skips %s', (_, skippedCheck) => {
  const checks = [skippedCheck, { participationId: 4 }];
  expect(listRouteStops(checks, catalog, 1)).toMatchObject([{ stopNumber: 1, participationId: 4 }]);
});

test('stop numbers follow the list across halls', () => {
  expect(listRouteStops([{ participationId: 4 }, { participationId: 1 }], catalog, 1)).toMatchObject([
    { stopNumber: 1, entry: { hall: 'West' } },
    { stopNumber: 2, entry: { hall: 'East' } },
  ]);
});

test('stop numbers start at 1 on each day', () => {
  const checks = [{ participationId: 2 }, { participationId: 1 }, { participationId: 4 }];

  expect(Object.fromEntries(indexStopNumbers(checks, catalog))).toEqual({ 1: 1, 2: 1, 4: 2 });
});
