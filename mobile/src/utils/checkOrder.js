import { groupBy } from './groupBy';

/*
 * An event has one order of checks. Every `checks` parameter is the whole list in that order, and each
 * function that reorders returns the participation IDs of the whole list. `rows` are the checks that one view
 * shows, top to bottom: it may be filtered by day, and grouped by color.
 */

/** @typedef {import('./checklist/checklistView').CheckView} CheckView */

function listIds(checks) {
  return checks.map((check) => check.participationId);
}

export function moveCheckNextTo(checks, movedCheck, anchorCheck, side) {
  const participationIds = listIds(checks).filter((id) => id !== movedCheck.participationId);
  const anchorIndex = participationIds.indexOf(anchorCheck.participationId);
  participationIds.splice(side === 'before' ? anchorIndex : anchorIndex + 1, 0, movedCheck.participationId);
  return participationIds;
}

/**
 * @param {CheckView[]} checks
 * @returns {{colorLabel: string, checks: CheckView[]}[]} In the order of each color's first check.
 */
export function groupChecksByColor(checks) {
  const checksByColor = groupBy(checks, (check) => check.colorLabel);
  return Array.from(checksByColor, ([colorLabel, colorChecks]) => ({ colorLabel, checks: colorChecks }));
}

/**
 * Returns the order after `rows[fromIndex]` is dropped at `toIndex`. "Move up" and "Move down" are drops
 * at `fromIndex - 1` and `fromIndex + 1`.
 * @param {CheckView[]} checks
 * @param {{rows: CheckView[], fromIndex: number, toIndex: number, isGroupedByColor: boolean}} drop
 *   The indexes count checks only, not group headers.
 */
export function dropCheck(checks, { rows, fromIndex, toIndex, isGroupedByColor }) {
  if (toIndex === fromIndex || toIndex < 0 || toIndex >= rows.length) return listIds(checks);

  const movedCheck = rows[fromIndex];
  const otherRows = rows.filter((row) => row !== movedCheck);
  const rowAbove = otherRows[toIndex - 1];
  const rowBelow = otherRows[toIndex];

  // A row that moves down inside its group follows the row that it passed, wherever the next group starts.
  const movesDownInGroup =
    isGroupedByColor && toIndex > fromIndex && rowAbove.colorLabel === movedCheck.colorLabel;
  if (movesDownInGroup) return moveCheckNextTo(checks, movedCheck, rowAbove, 'after');
  if (rowBelow) return moveCheckNextTo(checks, movedCheck, rowBelow, 'before');
  return moveCheckToEnd(checks, movedCheck.participationId);
}

export function moveCheckToTop(checks, participationId) {
  return [participationId, ...listIds(checks).filter((id) => id !== participationId)];
}

function moveCheckToEnd(checks, participationId) {
  return [...listIds(checks).filter((id) => id !== participationId), participationId];
}

/** Puts `orderedIds`, a subset of `checks`, in that order. The other checks keep their indexes. */
export function reorderSubset(checks, orderedIds) {
  const checkedIds = new Set(listIds(checks));
  const subsetIds = new Set(orderedIds.filter((id) => checkedIds.has(id)));
  const replacements = subsetIds.values();
  return listIds(checks).map((id) => (subsetIds.has(id) ? replacements.next().value : id));
}

/**
 * Orders by day, then by space. Withdrawn circles go last.
 * @param {CheckView[]} checks
 * @param {import('./catalog/createCatalog').Catalog} catalog
 */
export function sortChecksBySpace(checks, catalog) {
  const participationIds = listIds(checks);
  const entries = participationIds
    .map(catalog.getEntry)
    .filter(Boolean)
    .sort((first, second) => first.day - second.day || first.spaceOrder - second.spaceOrder);
  return [...listIds(entries), ...participationIds.filter((id) => !catalog.getEntry(id))];
}
