import { groupBy } from './groupBy';
import { calculateTotals, listItemsOfChecks } from './shoppingTotals';

/** Lists each day's heading with its totals, followed by that day's checks that have shopping items. */
export function listShoppingRows(checks, items) {
  const participationIds = new Set(items.map((item) => item.participationId));
  const checksWithItems = checks.filter((check) => participationIds.has(check.participationId));
  return Array.from(groupBy(checksWithItems, (check) => check.day))
    .sort(([firstDay], [secondDay]) => firstDay - secondDay)
    .flatMap(([day, dayChecks]) => [
      { isHeading: true, day, totals: calculateTotals(listItemsOfChecks(items, dayChecks)) },
      ...dayChecks,
    ]);
}
