import { createTestCatalog } from '../../test/catalogFixtures';
import { listRouteStops } from './routeStops';

const catalog = createTestCatalog([
  { day: 1, spaceCodes: ['East A-1'] },
  { day: 2, spaceCodes: ['East A-2'] },
  { day: 1 },
  { day: 1, spaceCodes: ['West A-1'] },
]);

test('the route skips visited checks, other days and unplaced circles', () => {
  const checks = [
    { participationId: 1, visited: true },
    { participationId: 2 },
    { participationId: 3 },
    { participationId: 4 },
  ];
  expect(listRouteStops(checks, catalog, 1)).toMatchObject([{ stopNumber: 1, participationId: 4 }]);
});

test('the route skips withdrawn circles, whether or not the catalog still lists them', () => {
  const checks = [{ participationId: 1, withdrawnAt: '2027-01-01T00:00:00Z' }, { participationId: 99 }];
  expect(listRouteStops(checks, catalog, 1)).toEqual([]);
});

test('stop numbers follow the list across halls', () => {
  expect(listRouteStops([{ participationId: 4 }, { participationId: 1 }], catalog, 1)).toMatchObject([
    { stopNumber: 1, entry: { hall: 'West' } },
    { stopNumber: 2, entry: { hall: 'East' } },
  ]);
});
