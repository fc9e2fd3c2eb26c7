import { createTestCatalog } from '../../../test/catalogFixtures';
import { getOpeningLocation } from './openingLocation';

const catalog = createTestCatalog([
  { id: 1, spaceCodes: ['East A-01'] },
  { id: 2, spaceCodes: ['West B-01'], day: 2 },
  { id: 3, spaceCodes: ['South C-01'] },
]);

test('without checks the map opens on the first day and hall', () => {
  expect(getOpeningLocation([], catalog, null)).toEqual({ day: 1, hall: 'East' });
});

test('the map opens on the day and hall of the first unvisited check', () => {
  const checks = [{ participationId: 1, visited: true }, { participationId: 2 }, { participationId: 3 }];

  expect(getOpeningLocation(checks, catalog, null)).toEqual({ day: 2, hall: 'West' });
});

test("during the event the map opens on today's next stop", () => {
  const checks = [{ participationId: 2 }, { participationId: 3 }];

  expect(getOpeningLocation(checks, catalog, 1)).toEqual({ day: 1, hall: 'South' });
});
