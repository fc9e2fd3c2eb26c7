import { createTestCatalog } from '../../test/catalogFixtures';
import {
  getOrderAfterDrag,
  getOrderAfterMove,
  indexStopNumbers,
  listMoveDirections,
  listRowsByColor,
  listShoppingRows,
} from './checkRows';

const CHECKS = [
  { participationId: 1, colorLabel: 'red', day: 2 },
  { participationId: 2, colorLabel: 'blue', day: 1 },
  { participationId: 3, colorLabel: 'red', day: 1 },
];
/** Red heading, 1, 3, blue heading, 2. */
const COLOR_ROWS = listRowsByColor(CHECKS);

test.each([
  ['above the first heading makes it first', { from: 4, to: 0 }, [2, 1, 3]],
  ['below the first heading makes it first', { from: 4, to: 1 }, [2, 1, 3]],
  ['below a row of its own color puts it after that row', { from: 1, to: 2 }, [2, 3, 1]],
  ['past only a heading changes nothing', { from: 4, to: 3 }, [1, 2, 3]],
])('dragging a row %s', (_, drag, expectedOrder) => {
  expect(getOrderAfterDrag(CHECKS, COLOR_ROWS, drag)).toEqual(expectedOrder);
});

test.each([
  ['up', [2, 1, 3]],
  ['down', [1, 3, 2]],
])('moving %s passes one row', (direction, expectedOrder) => {
  expect(getOrderAfterMove(CHECKS, CHECKS, CHECKS[1], direction)).toEqual(expectedOrder);
});

test('the first row can only move down', () => {
  expect(listMoveDirections(CHECKS, COLOR_ROWS, CHECKS[0])).toEqual(['down']);
});

test('the last row cannot move down', () => {
  expect(listMoveDirections(CHECKS, CHECKS, CHECKS[2])).toEqual(['top', 'up']);
});

test('the last stop cannot move down past a group of earlier stops', () => {
  expect(listMoveDirections(CHECKS, COLOR_ROWS, CHECKS[2])).toEqual(['top', 'up']);
});

test('a check cannot move up past a row that is a later stop', () => {
  const checks = [...CHECKS, { participationId: 4, colorLabel: 'red', day: 1 }];

  expect(listMoveDirections(checks, listRowsByColor(checks), checks[1])).toEqual(['top']);
});

test('stop numbers start at 1 on each day', () => {
  const catalog = createTestCatalog(
    CHECKS.map(({ day }, index) => ({ day, spaceCodes: [`East A-0${index + 1}a`] })),
  );

  expect(Object.fromEntries(indexStopNumbers(CHECKS, catalog))).toEqual({ 1: 1, 2: 1, 3: 2 });
});

test('shopping rows are grouped in day order, below the totals of their day', () => {
  const items = [1, 3].map((participationId) => ({
    participationId,
    priceYen: 500,
    quantity: participationId,
  }));

  expect(listShoppingRows(CHECKS, items)).toMatchObject([
    { day: 1, totals: { plannedYen: 1500 } },
    { participationId: 3 },
    { day: 2, totals: { plannedYen: 500 } },
    { participationId: 1 },
  ]);
});

test('a check without items has no shopping row', () => {
  expect(listShoppingRows(CHECKS, [])).toEqual([]);
});
