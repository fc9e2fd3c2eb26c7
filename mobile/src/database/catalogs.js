import { listChangedParticipationIds } from '../utils/catalog/catalogContent';
import { createLayout } from '../utils/catalog/layout';
import { groupBy } from '../utils/groupBy';

/**
 * @typedef {object} StoredCatalog
 * @property {import('../utils/catalog/catalogContent').CatalogContent} content
 * @property {number} catalogVersion
 * @property {number} savedAt When the server last confirmed this version, in milliseconds.
 */

const EVENT_TABLES = [
  'catalogs',
  'catalog_entries',
  'catalog_halls',
  'catalog_products',
  'circle_details',
  'circle_messages',
];
const PARTICIPATIONS_PER_INSERT = 2500;

async function writeEntryTable(connection, eventId, entryTable) {
  await connection.runAsync('REPLACE INTO catalog_entries (event_id, entry_table_json) VALUES (?, ?)', [
    eventId,
    JSON.stringify(entryTable),
  ]);
  // A circle also leaves the catalog when its owner requests deletion, so its profile must not stay cached.
  const circleIdsJson = JSON.stringify(entryTable.columns.circleId);
  for (const table of ['circle_details', 'circle_messages']) {
    await connection.runAsync(
      `DELETE FROM ${table} WHERE event_id = ? AND circle_id NOT IN (SELECT value FROM json_each(?))`,
      [eventId, circleIdsJson],
    );
  }
}

async function writeLayout(connection, eventId, layout) {
  await connection.runAsync('DELETE FROM catalog_halls WHERE event_id = ?', [eventId]);
  for (const [hallIndex, { hall, layoutJson }] of layout.serializedHalls.entries()) {
    await connection.runAsync(
      'INSERT INTO catalog_halls (event_id, hall_index, hall, layout_json) VALUES (?, ?, ?, ?)',
      [eventId, hallIndex, hall, layoutJson],
    );
  }
}

async function insertProducts(connection, eventId, products, onProgress) {
  const productLists = Array.from(groupBy(products, (product) => product.participationId).values());
  for (let start = 0; start < productLists.length; start += PARTICIPATIONS_PER_INSERT) {
    onProgress?.(start / productLists.length);
    // json_each inserts the whole chunk with one call to the native module.
    await connection.runAsync(
      `INSERT INTO catalog_products (event_id, participation_id, products_json)
       SELECT ?, value ->> '$[0].participationId', value FROM json_each(?)`,
      [eventId, JSON.stringify(productLists.slice(start, start + PARTICIPATIONS_PER_INSERT))],
    );
  }
}

/** @returns {Promise<StoredCatalog | null>} Rejects if any stored part is unreadable. */
export function readCatalog(catalogDatabase, eventId) {
  return catalogDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync(
      `SELECT catalog_version, event_json, saved_at, entry_table_json
       FROM catalogs JOIN catalog_entries USING (event_id) WHERE event_id = ?`,
      [eventId],
    );
    if (!row) return null;

    // Halls are parsed later, during a render, so SQLite validates them now.
    const halls = await connection.getAllAsync(
      `SELECT hall, layout_json AS layoutJson, json_valid(layout_json) AS isValid
       FROM catalog_halls WHERE event_id = ? ORDER BY hall_index`,
      [eventId],
    );
    if (!halls.every((hall) => hall.isValid)) throw new Error(`Invalid layout_json for event_id ${eventId}`);

    const content = {
      event: JSON.parse(row.event_json),
      entryTable: JSON.parse(row.entry_table_json),
      layout: createLayout(halls),
    };
    return { content, catalogVersion: row.catalog_version, savedAt: row.saved_at };
  });
}

/** @returns {Promise<import('@meguri/common/schema').CatalogProduct[]>} */
export function readProducts(catalogDatabase, eventId, participationId) {
  return catalogDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync(
      'SELECT products_json FROM catalog_products WHERE event_id = ? AND participation_id = ?',
      [eventId, participationId],
    );
    return row ? JSON.parse(row.products_json) : [];
  });
}

/**
 * Replaces an event's catalog in one transaction.
 * @param {StoredCatalog} storedCatalog
 * @param {(fraction: number) => void} [onProgress]
 */
export function saveFullCatalog(catalogDatabase, { content, catalogVersion, savedAt }, products, onProgress) {
  const eventId = content.event.id;
  return catalogDatabase.runTransaction(async (connection) => {
    await connection.runAsync(
      'REPLACE INTO catalogs (event_id, catalog_version, event_json, saved_at) VALUES (?, ?, ?, ?)',
      [eventId, catalogVersion, JSON.stringify(content.event), savedAt],
    );
    await writeEntryTable(connection, eventId, content.entryTable);
    await writeLayout(connection, eventId, content.layout);
    await connection.runAsync('DELETE FROM catalog_products WHERE event_id = ?', [eventId]);
    await insertProducts(connection, eventId, products, onProgress);
    await connection.runAsync('UPDATE circle_details SET is_stale = TRUE WHERE event_id = ?', [eventId]);
  });
}

/**
 * Writes the parts of `next` that differ from `previous`, in one transaction.
 * @param {StoredCatalog} previous
 * @param {StoredCatalog} next
 * @param {import('@meguri/common/schema').Catalog | null} delta Null if the server reported no change.
 * @returns {Promise<boolean>} False, with nothing written, if the database no longer holds `previous`.
 */
export function saveCatalogUpdate(catalogDatabase, previous, next, delta) {
  const { event, entryTable, layout } = next.content;
  return catalogDatabase.runTransaction(async (connection) => {
    const { changes: rowCount } = await connection.runAsync(
      `UPDATE catalogs SET catalog_version = ?, event_json = ?, saved_at = ?
       WHERE event_id = ? AND catalog_version = ?`,
      [next.catalogVersion, JSON.stringify(event), next.savedAt, event.id, previous.catalogVersion],
    );
    if (rowCount === 0) return false;
    if (!delta) return true;

    if (entryTable !== previous.content.entryTable) await writeEntryTable(connection, event.id, entryTable);
    if (layout !== previous.content.layout) await writeLayout(connection, event.id, layout);
    await connection.runAsync(
      'DELETE FROM catalog_products WHERE event_id = ? AND participation_id IN (SELECT value FROM json_each(?))',
      [event.id, JSON.stringify(listChangedParticipationIds(delta))],
    );
    await insertProducts(connection, event.id, delta.products);
    await connection.runAsync(
      'UPDATE circle_details SET is_stale = TRUE WHERE event_id = ? AND circle_id IN (SELECT value FROM json_each(?))',
      [event.id, JSON.stringify(delta.circles.map((circle) => circle.id))],
    );
    return true;
  });
}

export function deleteCatalog(catalogDatabase, eventId) {
  return catalogDatabase.runTransaction(async (connection) => {
    for (const table of EVENT_TABLES) {
      await connection.runAsync(`DELETE FROM ${table} WHERE event_id = ?`, [eventId]);
    }
  });
}

/** @returns {Promise<{eventId: number, eventName: string, byteCount: number, savedAt: number}[]>} */
export function listStoredCatalogs(catalogDatabase) {
  return catalogDatabase.runTransaction((connection) =>
    connection.getAllAsync(
      `SELECT event_id AS eventId, event_json ->> 'name' AS eventName, saved_at AS savedAt,
              sum(byte_count) AS byteCount
       FROM catalogs JOIN (
         SELECT event_id, octet_length(entry_table_json) AS byte_count FROM catalog_entries
         UNION ALL SELECT event_id, octet_length(layout_json) FROM catalog_halls
         UNION ALL SELECT event_id, octet_length(products_json) FROM catalog_products
         UNION ALL SELECT event_id, octet_length(detail_json) FROM circle_details
       ) USING (event_id)
       GROUP BY event_id ORDER BY saved_at DESC`,
    ),
  );
}
