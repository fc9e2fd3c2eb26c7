import { createTestCatalog } from '../../../test/catalogFixtures';

const catalog = createTestCatalog(
  [
    { circleId: 7, day: 2, genre: 'Poetry', spaceCodes: ['West A-14a'] },
    { circleId: 7, day: 1, genre: 'Poetry', spaceCodes: ['West A-14b'] },
    { day: 1, genre: 'Crafts', spaceCodes: ['East B-01b', 'East B-01a'] },
    { day: 1, genre: '' },
  ],
  { spaceCodes: ['West A-14a', 'West A-14b', 'East B-01a', 'East B-01b'] },
);

test("halls are in the organizer's order", () => {
  expect(catalog.halls).toEqual(['West', 'East']);
});

test('days run from the start date to the end date', () => {
  expect(catalog.days).toEqual([1, 2]);
});

test('only genres that have a circle are listed', () => {
  expect(catalog.genres).toEqual(['Poetry', 'Crafts']);
});

test('an entry on side a has only that space, with its day and hall', () => {
  expect(catalog.getEntry(1)).toMatchObject({ day: 2, hall: 'West', spaceIds: [1], spaceCode: 'West A-14a' });
});

test('the spaces of an entry are put in space order', () => {
  expect(catalog.getEntry(3)).toMatchObject({ spaceIds: [3, 4], shortSpaceCode: 'B-01ab' });
});

test('an unplaced entry has no hall or space code', () => {
  expect(catalog.getEntry(4)).toMatchObject({ hall: null, spaceIds: [], spaceCode: null });
});

test('an entry keeps its identity', () => {
  expect(catalog.getEntry(1)).toBe(catalog.getEntry(1));
});

test('an unknown participation has no entry', () => {
  expect(catalog.getEntry(99)).toBeUndefined();
});

test('a space has its circle only on that day', () => {
  expect([1, 2].map((day) => catalog.findParticipationId(1, day))).toEqual([undefined, 1]);
});

test("a circle's participations are in day order", () => {
  expect(catalog.findCircleParticipationIds(7)).toEqual([2, 1]);
});

test('a hall layout has only the spaces of that hall', () => {
  expect(catalog.getHallLayout('East', 1).spaces.map((space) => space.id)).toEqual([3, 4]);
});

test('a vacant space is found by its code', () => {
  expect(catalog.searchVacantSpaces('a14', 1).map((space) => space.code)).toEqual(['West A-14a']);
});

test('results are grouped into runs of one block', () => {
  expect(catalog.groupByBlock(catalog.searchParticipations())).toEqual([
    { hall: 'West', block: 'A', participationIds: [1, 2] },
    { hall: 'East', block: 'B', participationIds: [3] },
    { hall: null, block: null, participationIds: [4] },
  ]);
});
