import { getOrderAfterDrag, getOrderAfterMove, listMoveDirections, listRowsByColor } from './checkRows';

const CHECKS = [
  { participationId: 1, colorLabel: 'red' },
  { participationId: 2, colorLabel: 'blue' },
  { participationId: 3, colorLabel: 'red' },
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
  const checks = [...CHECKS, { participationId: 4, colorLabel: 'red' }];

  expect(listMoveDirections(checks, listRowsByColor(checks), checks[1])).toEqual(['top']);
});
