import Papa from 'papaparse';
import { describeSpace } from '../catalog/entryDisplay';
import { getCircleName } from '../checkText';
import { sumPrices } from '../shoppingTotals';
import { listExportRows } from './exportRows';

const CHECK_COLUMNS = ['day', 'stop', 'space', 'circle', 'color', 'visited', 'memo'];
const ITEM_COLUMNS = ['item', 'price', 'quantity', 'total', 'status'];
/** Papa Parse's own pattern misses text with a line break, leading white space and full-width signs. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

function listCheckCells({ check, entry, stopNumber }, t) {
  return [
    check.day,
    stopNumber,
    describeSpace(entry, t),
    getCircleName(check, t),
    t(`colors.${check.colorLabel}`),
    check.visited ? t('checks.visited') : '',
    check.memo,
  ];
}

function listItemCells(item, t) {
  return [item.title, item.priceYen, item.quantity, sumPrices([item]), t(`shopping.statuses.${item.status}`)];
}

/**
 * Formats one record per shopping item, and one for each check without items. Excel needs the BOM to read UTF-8.
 * @param {import('./exportRows').ExportSource} source
 */
export function formatChecklistCsv(source) {
  const { t } = source;
  const fields = [...CHECK_COLUMNS, ...ITEM_COLUMNS].map((column) => t(`checkExport.columns.${column}`));
  const data = listExportRows(source).flatMap((row) => {
    const checkCells = listCheckCells(row, t);
    if (row.items.length === 0) return [checkCells];
    return row.items.map((item) => [...checkCells, ...listItemCells(item, t)]);
  });
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
