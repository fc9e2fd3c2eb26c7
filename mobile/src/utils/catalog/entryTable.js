import { formatShortSpaceCode } from '@meguri/common/spaceCodes';
import { createKeyIndex, getRowKeys, joinKeys } from '../search/keyIndex';
import { normalizeSearchText } from '../search/normalize';
import { createSpaceKeys } from '../search/spaceSearch';

/**
 * One row per participation, in space order. It is stored as columns, so opening a catalog parses a few
 * arrays and creates no object per circle.
 * @typedef {object} EntryTable
 * @property {Record<string, unknown[]>} columns
 * @property {import('../search/keyIndex').KeyIndex} nameKeys
 * @property {import('../search/keyIndex').KeyIndex} spaceKeys
 */

const COLUMN_NAMES = [
  'participationId',
  'circleId',
  'day',
  'name',
  'nameKana',
  'repName',
  'repNameKana',
  'genre',
  'cutUrl',
  'hall',
  'block',
  'spaceIds',
  'shortSpaceCode',
  'spaceOrder',
];

/**
 * Returns a function from space IDs to the fields of a row that depend on the layout.
 * @param {import('@meguri/common/schema').Space[]} layoutSpaces Every space of the event, in space order.
 */
export function createPlacementLookup(layoutSpaces) {
  const spaceOrdersById = new Map();
  layoutSpaces.forEach((space, spaceOrder) => spaceOrdersById.set(space.id, spaceOrder));

  return function getPlacement(spaceIds) {
    const spaceOrders = spaceIds
      .map((spaceId) => spaceOrdersById.get(spaceId))
      .filter((spaceOrder) => spaceOrder !== undefined)
      .sort((first, second) => first - second);
    const spaces = spaceOrders.map((spaceOrder) => layoutSpaces[spaceOrder]);
    return {
      hall: spaces[0]?.hall ?? null,
      block: spaces[0]?.block ?? null,
      spaceIds: spaces.map((space) => space.id),
      shortSpaceCode: spaces.length > 0 ? formatShortSpaceCode(spaces) : null,
      spaceOrder: spaceOrders[0] ?? layoutSpaces.length,
      spaceKeys: createSpaceKeys(spaces),
    };
  };
}

/**
 * @param {import('@meguri/common/schema').CatalogParticipation} participation
 * @param {import('@meguri/common/schema').CatalogCircle} circle
 */
export function createRow(participation, circle, placement) {
  const { name, nameKana, repName, repNameKana, genre } = circle;
  return {
    participationId: participation.id,
    circleId: circle.id,
    day: participation.day,
    name,
    nameKana,
    repName,
    repNameKana,
    genre,
    cutUrl: participation.cutUrl ?? null,
    nameKeys: joinKeys([name, nameKana, repName, repNameKana].map(normalizeSearchText)),
    ...placement,
  };
}

function compareRows(first, second) {
  return (
    first.spaceOrder - second.spaceOrder ||
    first.day - second.day ||
    first.participationId - second.participationId
  );
}

/** @returns {EntryTable} */
export function createEntryTable(unsortedRows) {
  const rows = [...unsortedRows].sort(compareRows);
  const getColumn = (columnName) => rows.map((row) => row[columnName]);
  return {
    columns: Object.fromEntries(COLUMN_NAMES.map((columnName) => [columnName, getColumn(columnName)])),
    nameKeys: createKeyIndex(getColumn('nameKeys')),
    spaceKeys: createKeyIndex(getColumn('spaceKeys')),
  };
}

/** Returns the column values of one row, without its search keys. */
export function readFields(entryTable, rowIndex) {
  const fields = {};
  for (const columnName of COLUMN_NAMES) fields[columnName] = entryTable.columns[columnName][rowIndex];
  return fields;
}

/** Returns a row as `createRow` created it. */
export function readRow(entryTable, rowIndex) {
  const row = readFields(entryTable, rowIndex);
  row.nameKeys = getRowKeys(entryTable.nameKeys, rowIndex);
  row.spaceKeys = getRowKeys(entryTable.spaceKeys, rowIndex);
  return row;
}
