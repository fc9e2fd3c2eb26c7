import { groupBy } from '../groupBy';
import { indexStopNumbers } from '../routeStops';

/**
 * @typedef {object} ExportSource
 * @property {import('../catalog/createCatalog').Catalog} catalog
 * @property {import('../checklist/checklistView').CheckView[]} checks In sortOrder.
 * @property {import('@meguri/common/schema').ShoppingItem[]} items
 * @property {import('i18next').TFunction} t
 * @property {'en' | 'ja'} language
 */

/**
 * Lists each check with its catalog entry, stop number and shopping items, by day and then in route order.
 * @param {ExportSource} source
 */
export function listExportRows({ catalog, checks, items }) {
  const stopNumbers = indexStopNumbers(checks, catalog);
  const itemsByParticipation = groupBy(items, (item) => item.participationId);
  return checks
    .map((check) => ({
      check,
      entry: catalog.getEntry(check.participationId),
      stopNumber: stopNumbers.get(check.participationId),
      items: itemsByParticipation.get(check.participationId) ?? [],
    }))
    .sort((first, second) => first.check.day - second.check.day);
}
