import { createTestCatalog } from '../../../test/catalogFixtures';
import { listHallItems, searchMap } from './listItems';

const catalog = createTestCatalog(
  [
    { id: 1, name: 'Lamp', spaceCodes: ['East A-01a'] },
    { id: 2, name: 'Coffee', spaceCodes: ['East A-01a'], day: 2 },
    { id: 3, name: 'Lamplight', spaceCodes: ['East A-01b'], day: 2 },
    { id: 4, name: 'Saturn', spaceCodes: ['West B-01a'], day: 2 },
  ],
  { spaceCodes: ['East A-01a', 'East A-01b', 'East A-02a', 'West B-01a'] },
);

test('a space code lists the circle of the displayed day first', () => {
  expect(searchMap(catalog, 'A1a', 2).map((item) => item.participationId)).toEqual([2, 1]);
});

test('an exact name on another day stays ahead of a partial match', () => {
  expect(searchMap(catalog, 'Lamp', 2).map((item) => item.participationId)).toEqual([1, 3]);
});

test('a space without a circle is found', () => {
  expect(searchMap(catalog, 'A-02a', 1)).toMatchObject([{ vacantSpace: { code: 'East A-02a' } }]);
});

test('a broad query returns 50 results', () => {
  const largeCatalog = createTestCatalog(Array.from({ length: 60 }, () => ({})));

  expect(searchMap(largeCatalog, 'Circle', 1)).toHaveLength(50);
});

test("the hall's list has its checks, then all its circles", () => {
  const items = listHallItems(catalog, [{ participationId: 4 }, { participationId: 3 }], 2, 'East');

  expect(items.map((item) => item.section ?? item.participationId)).toEqual(['checked', 3, 'all', 2, 3]);
});
