/** @typedef {import('@meguri/common/schema').ShoppingItem} ShoppingItem */

/** @param {ShoppingItem[]} items */
export function sumPrices(items) {
  return items.reduce((sumYen, item) => sumYen + item.priceYen * item.quantity, 0);
}

/**
 * `plannedYen` is the whole list: the sum of the other three totals.
 * @param {ShoppingItem[]} items
 */
export function calculateTotals(items) {
  const sumPricesWithStatus = (status) => sumPrices(items.filter((item) => item.status === status));
  return {
    plannedYen: sumPrices(items),
    spentYen: sumPricesWithStatus('bought'),
    remainingYen: sumPricesWithStatus('planned'),
    missedYen: sumPricesWithStatus('missed'),
  };
}

/** An unchecked circle keeps its items, so that checking it again restores them. This leaves them out. */
export function listItemsOfChecks(items, checks) {
  const participationIds = new Set(checks.map((check) => check.participationId));
  return items.filter((item) => participationIds.has(item.participationId));
}
