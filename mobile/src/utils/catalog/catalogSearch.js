import { normalizeSearchText } from '@meguri/common/searchText';
import { findMatchingRows } from '../search/keyIndex';
import { findSpaceRows, isSpaceQuery } from '../search/spaceSearch';

/**
 * @typedef {object} SearchOptions A missing or null option matches everything.
 * @property {string} [query]
 * @property {number | null} [day]
 * @property {string | null} [hall]
 * @property {string | null} [genre]
 * @property {Set<number> | null} [participationIds]
 */

/** Returns row indexes, best match first. Rows are in space order, so ties are too. */
function rankRows({ entryTable, layout }, query) {
  const { columns, nameKeys, spaceKeys } = entryTable;
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return columns.participationId.map((_, rowIndex) => rowIndex);

  const names = findMatchingRows(nameKeys, normalizedQuery);
  if (!isSpaceQuery(query)) return names.exact.concat(names.prefix, names.substring);

  const getLocation = (rowIndex) => ({ hall: columns.hall[rowIndex], block: columns.block[rowIndex] });
  const spaces = findSpaceRows({ keyIndex: spaceKeys, halls: layout.halls, getLocation }, query);
  const exactRows = spaces.exact.concat(names.exact, spaces.similarExact);
  const prefixRows = spaces.prefix.concat(names.prefix, spaces.similarPrefix);
  return Array.from(new Set(exactRows.concat(prefixRows, names.substring)));
}

/**
 * @param {import('./catalogContent').CatalogContent} content
 * @param {SearchOptions} [options]
 * @returns {number[]} Participation IDs: exact, then prefix, then substring matches.
 */
export function searchCatalog(content, { query, day, hall, genre, participationIds } = {}) {
  const { columns } = content.entryTable;
  let rowIndexes = rankRows(content, query ?? '');
  if (day) rowIndexes = rowIndexes.filter((rowIndex) => columns.day[rowIndex] === day);
  if (hall) rowIndexes = rowIndexes.filter((rowIndex) => columns.hall[rowIndex] === hall);
  if (genre) rowIndexes = rowIndexes.filter((rowIndex) => columns.genre[rowIndex] === genre);

  const matchingIds = rowIndexes.map((rowIndex) => columns.participationId[rowIndex]);
  return participationIds ? matchingIds.filter((id) => participationIds.has(id)) : matchingIds;
}
