import { dropCheck, groupChecksByColor, moveCheckToTop } from './checkOrder';

/**
 * @typedef {import('./checklist/checklistView').CheckView} CheckView
 * @typedef {CheckView | {isHeading: true, colorLabel: string, checkCount: number}} CheckRow
 * @typedef {'top' | 'up' | 'down'} MoveDirection
 */

/** @type {MoveDirection[]} */
export const MOVE_DIRECTIONS = ['top', 'up', 'down'];

function listChecks(rows) {
  return rows.filter((row) => !row.isHeading);
}

/** @returns {CheckRow[]} Each color's heading, followed by its checks. */
export function listRowsByColor(checks) {
  return groupChecksByColor(checks).flatMap((group) => [
    { isHeading: true, colorLabel: group.colorLabel, checkCount: group.checks.length },
    ...group.checks,
  ]);
}

function dropAtCheckIndex(checks, rows, check, toIndex) {
  const visibleChecks = listChecks(rows);
  return dropCheck(checks, {
    rows: visibleChecks,
    fromIndex: visibleChecks.indexOf(check),
    toIndex,
    isGroupedByColor: rows.some((row) => row.isHeading),
  });
}

/** Returns the order of all `checks` after a drag. `from` and `to` index `rows`, including its headings. */
export function getOrderAfterDrag(checks, rows, { from, to }) {
  const rowsAbove = rows.filter((_, index) => index !== from).slice(0, to);
  return dropAtCheckIndex(checks, rows, rows[from], listChecks(rowsAbove).length);
}

/**
 * @returns {MoveDirection[]} The directions in which `check` moves along `checks`. Color groups can interleave
 *   there, so passing a row of another group may change nothing, or move `check` the opposite way.
 */
export function listMoveDirections(checks, rows, check) {
  const getIndexChange = (direction) =>
    getOrderAfterMove(checks, rows, check, direction).indexOf(check.participationId) - checks.indexOf(check);
  const isEnabled = {
    top: check !== listChecks(rows)[0],
    up: getIndexChange('up') < 0,
    down: getIndexChange('down') > 0,
  };
  return MOVE_DIRECTIONS.filter((direction) => isEnabled[direction]);
}

/** @param {MoveDirection} direction */
export function getOrderAfterMove(checks, rows, check, direction) {
  if (direction === 'top') return moveCheckToTop(checks, check.participationId);
  const toIndex = listChecks(rows).indexOf(check) + (direction === 'up' ? -1 : 1);
  return dropAtCheckIndex(checks, rows, check, toIndex);
}
