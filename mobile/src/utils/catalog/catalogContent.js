import isDeepEqual from 'fast-deep-equal';
import { DataError } from '../dataError';
import { createEntryTable, createRow, readRow, replaceRows } from './entryTable';
import { createLayout, serializeHalls } from './layout';
import { createPlacementLookup } from './placement';

/**
 * The part of a catalog that is held in memory. Products stay in SQLite.
 * @typedef {object} CatalogContent
 * @property {import('@meguri/common/schema').Event} event
 * @property {import('./entryTable').EntryTable} entryTable
 * @property {ReturnType<typeof createLayout>} layout
 */

/** @typedef {import('@meguri/common/schema').Catalog} CatalogResponse */

function createResponseLayout(response) {
  return createLayout(serializeHalls(response.spaces, response.landmarks));
}

function createResponseRows(response, getPlacement) {
  const circlesById = new Map();
  for (const circle of response.circles) circlesById.set(circle.id, circle);

  return response.participations.map((participation) => {
    const circle = circlesById.get(participation.circleId);
    if (!circle) throw new DataError('invalid_response');
    return createRow(participation, circle, getPlacement(participation.spaceIds));
  });
}

function hasRow(entryTable, row) {
  const rowIndex = entryTable.columns.participationId.indexOf(row.participationId);
  return rowIndex !== -1 && isDeepEqual(readRow(entryTable, rowIndex), row);
}

/** Returns the participations whose rows and products a delta replaces or removes. */
export function listChangedParticipationIds(delta) {
  return [...delta.participations.map(({ id }) => id), ...delta.removedParticipationIds];
}

/**
 * @param {CatalogResponse} response A full catalog.
 * @returns {CatalogContent}
 */
export function createCatalogContent(response) {
  const rows = createResponseRows(response, createPlacementLookup(response.spaces));
  return {
    event: response.event,
    entryTable: createEntryTable(rows),
    layout: createResponseLayout(response),
  };
}

function applyNewLayout(entryTable, layout) {
  const rows = entryTable.columns.spaceIds.map((spaceIds, rowIndex) => ({
    ...readRow(entryTable, rowIndex),
    ...layout.getPlacement(spaceIds),
  }));
  return createEntryTable(rows);
}

function applyChangedRows(entryTable, delta, layout) {
  const changedRows = createResponseRows(delta, layout.getPlacement);
  const changesOnlyProducts =
    delta.removedParticipationIds.length === 0 && changedRows.every((row) => hasRow(entryTable, row));
  if (changesOnlyProducts) return entryTable;
  return replaceRows(entryTable, new Set(listChangedParticipationIds(delta)), changedRows);
}

/**
 * Applies a `sinceVersion` response. Parts that did not change keep their identity, and so does `content`
 * itself when only products changed: nothing is then rewritten or rendered again.
 * @param {CatalogContent} content
 * @param {CatalogResponse} delta
 * @returns {CatalogContent}
 */
export function applyCatalogDelta(content, delta) {
  const layout = delta.spaces ? createResponseLayout(delta) : content.layout;
  const placedTable = delta.spaces ? applyNewLayout(content.entryTable, layout) : content.entryTable;
  const entryTable = applyChangedRows(placedTable, delta, layout);
  const isSameEvent = isDeepEqual({ ...content.event, catalogVersion: delta.catalogVersion }, delta.event);
  if (isSameEvent && entryTable === content.entryTable) return content;
  return { event: delta.event, entryTable, layout };
}
