import { getScopeParameters } from './circleDetails';

/**
 * @typedef {'pending' | 'paused' | 'complete'} SavedEventStatus A pending download continues by itself.
 * @typedef {'catalog' | 'product'} ImageKind Catalog images are public. Product images depend on the viewer.
 */

/*
 * `saved_images` is both the index of the stored files and the download queue: a row is inserted before its
 * file is downloaded, and its `byte_count` is null until then.
 */

function runStatement(catalogDatabase, sql, parameters) {
  return catalogDatabase.runTransaction((connection) => connection.runAsync(sql, parameters));
}

/** One JSON array crosses from native code faster than 35,000 rows. */
async function selectUrls(catalogDatabase, sql, parameters) {
  const row = await catalogDatabase.runTransaction((connection) =>
    connection.getFirstAsync(`SELECT json_group_array(url) AS urls_json FROM (${sql})`, parameters),
  );
  return JSON.parse(row.urls_json);
}

/** @returns {Promise<Record<number, SavedEventStatus>>} By event ID. */
export async function readSavedStatuses(catalogDatabase) {
  const rows = await catalogDatabase.runTransaction((connection) =>
    connection.getAllAsync('SELECT event_id, status FROM saved_events'),
  );
  return Object.fromEntries(rows.map((row) => [row.event_id, row.status]));
}

export function writeSavedStatus(catalogDatabase, eventId, status) {
  return runStatement(catalogDatabase, 'REPLACE INTO saved_events (event_id, status) VALUES (?, ?)', [
    eventId,
    status,
  ]);
}

export function deleteSavedStatus(catalogDatabase, eventId) {
  return runStatement(catalogDatabase, 'DELETE FROM saved_events WHERE event_id = ?', [eventId]);
}

/** @returns {Promise<{imageCount: number, savedCount: number, byteCount: number}>} */
export function readImageTotals(catalogDatabase, eventId) {
  return catalogDatabase.runTransaction((connection) =>
    connection.getFirstAsync(
      `SELECT count(*) AS imageCount, count(byte_count) AS savedCount, total(byte_count) AS byteCount
       FROM saved_images WHERE event_id = ?`,
      [eventId],
    ),
  );
}

/** @param {ImageKind} kind */
export function listImageUrls(catalogDatabase, eventId, kind) {
  return selectUrls(catalogDatabase, 'SELECT url FROM saved_images WHERE event_id = ? AND kind = ?', [
    eventId,
    kind,
  ]);
}

/** Product images come first: they matter most if the download never finishes. */
export function listPendingImageUrls(catalogDatabase, eventId) {
  return selectUrls(
    catalogDatabase,
    "SELECT url FROM saved_images WHERE event_id = ? AND byte_count IS NULL ORDER BY kind = 'product' DESC",
    [eventId],
  );
}

/** Lists those of `urls` that another saved event also uses, such as a cut reused for a later event. */
export function listSharedImageUrls(catalogDatabase, eventId, urls) {
  return selectUrls(
    catalogDatabase,
    'SELECT url FROM saved_images WHERE event_id != ? AND url IN (SELECT value FROM json_each(?))',
    [eventId, JSON.stringify(urls)],
  );
}

export function insertPendingImages(catalogDatabase, eventId, kind, urls) {
  return runStatement(
    catalogDatabase,
    'INSERT OR IGNORE INTO saved_images (event_id, kind, url) SELECT ?, ?, value FROM json_each(?)',
    [eventId, kind, JSON.stringify(urls)],
  );
}

/** @param {{url: string, byteCount: number}[]} images */
export function markImagesSaved(catalogDatabase, eventId, images) {
  const byteCountsByUrl = Object.fromEntries(images.map(({ url, byteCount }) => [url, byteCount]));
  return runStatement(
    catalogDatabase,
    `UPDATE saved_images SET byte_count = (SELECT value FROM json_each(?2) WHERE key = url)
     WHERE event_id = ?1 AND url IN (SELECT key FROM json_each(?2))`,
    [eventId, JSON.stringify(byteCountsByUrl)],
  );
}

export function deleteImageRows(catalogDatabase, eventId, urls) {
  return runStatement(
    catalogDatabase,
    'DELETE FROM saved_images WHERE event_id = ? AND url IN (SELECT value FROM json_each(?))',
    [eventId, JSON.stringify(urls)],
  );
}

/**
 * Lists the product images in the stored details of `circleIds`.
 * @param {import('./circleDetails').DetailScope} scope
 */
export function listProductImageUrls(catalogDatabase, scope, circleIds) {
  return selectUrls(
    catalogDatabase,
    `SELECT product.value ->> 'imageUrl' AS url
     FROM circle_details, json_each(detail_json, '$.products') AS product
     WHERE viewer_id = ? AND event_id = ? AND circle_id IN (SELECT value FROM json_each(?)) AND url IS NOT NULL`,
    [...getScopeParameters(scope), JSON.stringify(circleIds)],
  );
}
