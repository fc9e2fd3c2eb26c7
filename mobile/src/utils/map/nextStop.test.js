import fc from 'fast-check';
import { createTestCatalog } from '../../../test/catalogFixtures';
import { listRouteStops } from '../routeStops';
import { findStartSpaceIds, postponeNextStop } from './nextStop';

const catalog = createTestCatalog([
  { id: 1, spaceCodes: ['East A-01'] },
  { id: 2, spaceCodes: ['East A-02'] },
  { id: 3, spaceCodes: ['East A-03'] },
  { id: 4, spaceCodes: ['West B-01'] },
  { id: 5, spaceCodes: ['West B-02'] },
  { id: 6, spaceCodes: ['East A-03'], day: 2 },
]);

function createChecks(participationIds, visitedIds = []) {
  return participationIds.map((id) => ({ participationId: id, visited: visitedIds.includes(id) }));
}

describe('findStartSpaceIds', () => {
  function findStart(checks) {
    return findStartSpaceIds(checks, catalog, listRouteStops(checks, catalog, 1)[0]);
  }

  test('starts at the entrance before the first visit', () => {
    expect(findStart(createChecks([1, 2]))).toBeNull();
  });

  test('starts at the last visited circle', () => {
    expect(findStart(createChecks([1, 2, 3], [1, 2]))).toEqual([2]);
  });

  test('starts at the entrance after a visit in another hall', () => {
    expect(findStart(createChecks([1, 4, 2], [1, 4]))).toBeNull();
  });

  test('ignores a visit on another day', () => {
    expect(findStart(createChecks([1, 6, 2], [1, 6]))).toEqual([1]);
  });
});

describe('postponeNextStop', () => {
  function postponeFirst(checks) {
    return postponeNextStop(checks, listRouteStops(checks, catalog, 1));
  }

  test('moves the stop behind the others of its hall, before the next hall', () => {
    expect(postponeFirst(createChecks([1, 2, 3, 4]))).toEqual([2, 3, 1, 4]);
  });

  test('moves the last stop of a hall to the end of the day', () => {
    expect(postponeFirst(createChecks([1, 2, 4, 5, 6], [1]))).toEqual([1, 4, 5, 2, 6]);
  });

  test('keeps every check, in any list order', () => {
    const allIds = [1, 2, 3, 4, 5, 6];
    const property = fc.property(fc.shuffledSubarray(allIds, { minLength: 6 }), (order) => {
      expect(postponeFirst(createChecks(order, [2])).sort()).toEqual(allIds);
    });
    fc.assert(property, { seed: 1 });
  });
});
