import { listEventDays } from '@meguri/common/dates';
import { createKeyIndex } from '../search/keyIndex';
import { createSpaceKeys, findSpaceRows, isSpaceQuery } from '../search/spaceSearch';
import { searchCatalog } from './catalogSearch';
import { readFields } from './entryTable';
import { isSpaceOnDay } from './layout';

/**
 * One circle on one day. `hall`, `block` and both codes are null until the circle is placed.
 * @typedef {object} CatalogEntry
 * @property {number} participationId
 * @property {number} circleId
 * @property {number} day
 * @property {string} name
 * @property {string} repName
 * @property {string} genre
 * @property {string | null} cutUrl
 * @property {string | null} hall
 * @property {string | null} block
 * @property {number[]} spaceIds
 * @property {string | null} spaceCode
 * @property {string | null} shortSpaceCode
 * @property {number} spaceOrder Unplaced entries sort last.
 */

/** @typedef {ReturnType<typeof createCatalog>} Catalog */

/** Returns the genres that have a circle: the organizer's in their order, then any others. */
function listGenres(event, genreColumn) {
  const usedGenres = new Set(genreColumn);
  const orderedGenres = new Set([...(event.genres ?? []), ...usedGenres]);
  return Array.from(orderedGenres).filter((genre) => genre && usedGenres.has(genre));
}

function indexRowsById(columns) {
  const rowIndexesById = new Map();
  columns.participationId.forEach((id, rowIndex) => rowIndexesById.set(id, rowIndex));
  return rowIndexesById;
}

function indexParticipationsBySpace(columns, day) {
  const participationIdsBySpace = new Map();
  columns.spaceIds.forEach((spaceIds, rowIndex) => {
    if (columns.day[rowIndex] !== day) return;
    for (const spaceId of spaceIds) participationIdsBySpace.set(spaceId, columns.participationId[rowIndex]);
  });
  return participationIdsBySpace;
}

function createLayoutIndex(layout) {
  const spaces = layout.listSpaces();
  const keyIndex = createKeyIndex(spaces.map((space) => createSpaceKeys([space])));
  return { keyIndex, halls: layout.halls, getLocation: (rowIndex) => spaces[rowIndex] };
}

/**
 * The read-only view of a catalog that screens use. Entries and lookup tables are built on first use.
 * @param {import('./catalogContent').CatalogContent} content
 */
export function createCatalog(content) {
  const { event, entryTable, layout } = content;
  const { columns } = entryTable;
  const entriesById = new Map();
  const occupancyByDay = new Map();
  let rowIndexesById;
  let layoutIndex;

  function findRowIndex(participationId) {
    rowIndexesById ??= indexRowsById(columns);
    return rowIndexesById.get(participationId);
  }

  /** @returns {CatalogEntry | undefined} The same object for the same `participationId`. */
  function getEntry(participationId) {
    if (entriesById.has(participationId)) return entriesById.get(participationId);

    const rowIndex = findRowIndex(participationId);
    if (rowIndex === undefined) return undefined;

    const entry = readFields(entryTable, rowIndex);
    entry.spaceCode = entry.shortSpaceCode && `${entry.hall} ${entry.shortSpaceCode}`;
    entriesById.set(participationId, entry);
    return entry;
  }

  /** @returns {number | undefined} */
  function findParticipationId(spaceId, day) {
    if (!occupancyByDay.has(day)) occupancyByDay.set(day, indexParticipationsBySpace(columns, day));
    return occupancyByDay.get(day).get(spaceId);
  }

  /** @returns {number[]} In day order. */
  function findCircleParticipationIds(circleId) {
    return columns.participationId
      .filter((_, rowIndex) => columns.circleId[rowIndex] === circleId)
      .sort((first, second) => getEntry(first).day - getEntry(second).day);
  }

  /** @returns {import('./layout').Space[]} The spaces that match `query` and have no circle on `day`. */
  function searchVacantSpaces(query, day) {
    if (!isSpaceQuery(query)) return [];

    layoutIndex ??= createLayoutIndex(layout);
    const { exact, similarExact, prefix, similarPrefix } = findSpaceRows(layoutIndex, query);
    return Array.from(new Set(exact.concat(similarExact, prefix, similarPrefix)))
      .map(layoutIndex.getLocation)
      .filter((space) => isSpaceOnDay(space, day) && findParticipationId(space.id, day) === undefined);
  }

  /** Splits `participationIds` into runs that share a hall and a block. Both are null for unplaced circles. */
  function groupByBlock(participationIds) {
    const groups = [];
    let group;
    for (const participationId of participationIds) {
      const rowIndex = findRowIndex(participationId);
      const hall = columns.hall[rowIndex];
      const block = columns.block[rowIndex];
      if (!group || group.hall !== hall || group.block !== block) {
        group = { hall, block, participationIds: [] };
        groups.push(group);
      }
      group.participationIds.push(participationId);
    }
    return groups;
  }

  return {
    event,
    halls: layout.halls,
    genres: listGenres(event, columns.genre),
    days: listEventDays(event),
    participationCount: columns.participationId.length,
    /** @type {(string | null)[]} One per participation. */
    cutUrls: columns.cutUrl,
    getEntry,
    /** @param {import('./catalogSearch').SearchOptions} [options] */
    searchParticipations: (options) => searchCatalog(content, options),
    getHallLayout: layout.getHallLayout,
    findParticipationId,
    findCircleParticipationIds,
    searchVacantSpaces,
    groupByBlock,
  };
}
