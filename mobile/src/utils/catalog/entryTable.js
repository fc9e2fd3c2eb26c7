import { normalizeSearchTexts } from '@meguri/common/searchText';
import { createKeyIndex, getRowKeys, joinKeys, listRowKeys } from '../search/keyIndex';

/**
 * One row per participation, in space order. It is stored as columns, so opening a catalog parses a few
 * arrays and creates no object per circle. No screen shows a reading, so readings exist only in `nameKeys`.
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
  'repName',
  'genre',
  'cutUrl',
  'hall',
  'block',
  'spaceIds',
  'shortSpaceCode',
  'spaceOrder',
];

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
    repName,
    genre,
    cutUrl: participation.cutUrl ?? null,
    nameKeys: joinKeys(normalizeSearchTexts([name, nameKana, repName, repNameKana])),
    ...placement,
  };
}

function createColumns(getColumn) {
  return Object.fromEntries(COLUMN_NAMES.map((columnName) => [columnName, getColumn(columnName)]));
}

/**
 * Returns a copy of `entryTable` without the participations `removedIds` and with `newRows`. It works column by
 * column, so a small delta creates no object for an unchanged row.
 * @param {EntryTable} entryTable
 * @param {Set<number>} removedIds
 * @returns {EntryTable}
 */
export function replaceRows(entryTable, removedIds, newRows) {
  const appendNewValues = (values, fieldName) => values.concat(newRows.map((row) => row[fieldName]));
  const columns = createColumns((columnName) => appendNewValues(entryTable.columns[columnName], columnName));

  const { participationId, spaceOrder, day } = columns;
  const firstNewIndex = entryTable.columns.participationId.length;
  const rowIndexes = Array.from(participationId.keys())
    .filter((index) => index >= firstNewIndex || !removedIds.has(participationId[index]))
    .sort(
      (first, second) =>
        spaceOrder[first] - spaceOrder[second] ||
        day[first] - day[second] ||
        participationId[first] - participationId[second],
    );
  const selectRows = (values) => rowIndexes.map((index) => values[index]);

  return {
    columns: createColumns((columnName) => selectRows(columns[columnName])),
    nameKeys: createKeyIndex(selectRows(appendNewValues(listRowKeys(entryTable.nameKeys), 'nameKeys'))),
    spaceKeys: createKeyIndex(selectRows(appendNewValues(listRowKeys(entryTable.spaceKeys), 'spaceKeys'))),
  };
}

/** @returns {EntryTable} */
export function createEntryTable(rows) {
  const emptyTable = {
    columns: createColumns(() => []),
    nameKeys: createKeyIndex([]),
    spaceKeys: createKeyIndex([]),
  };
  return replaceRows(emptyTable, new Set(), rows);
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
