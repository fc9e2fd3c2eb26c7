/**
 * Details depend on the viewer (blocks, adult content), so they are stored per viewer.
 * @typedef {{userId: string | null, eventId: number}} DetailScope
 */

const SIGNED_OUT_VIEWER_ID = '';

export function getScopeParameters({ userId, eventId }) {
  return [userId ?? SIGNED_OUT_VIEWER_ID, eventId];
}

/**
 * @param {DetailScope} scope
 * @returns {Promise<import('@meguri/common/schema').CircleDetail | null>}
 */
export function readCircleDetail(catalogDatabase, scope, circleId) {
  return catalogDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync(
      'SELECT detail_json FROM circle_details WHERE viewer_id = ? AND event_id = ? AND circle_id = ?',
      [...getScopeParameters(scope), circleId],
    );
    return row && JSON.parse(row.detail_json);
  });
}

/**
 * Lists the circles whose stored detail is newer than their last change in the catalog.
 * @param {DetailScope} scope
 */
export function listFreshCircleIds(catalogDatabase, scope) {
  return catalogDatabase.runTransaction(async (connection) => {
    const rows = await connection.getAllAsync(
      'SELECT circle_id FROM circle_details WHERE viewer_id = ? AND event_id = ? AND NOT is_stale',
      getScopeParameters(scope),
    );
    return rows.map((row) => row.circle_id);
  });
}

/**
 * Replaces the stored details of `circleIds`. A circle without one in `details` is no longer visible.
 * Nothing is stored without the event's catalog, because Saved events could neither list nor remove the rows.
 * @param {DetailScope} scope
 */
export function replaceCircleDetails(catalogDatabase, scope, circleIds, details) {
  return catalogDatabase.runTransaction(async (connection) => {
    await connection.runAsync(
      `DELETE FROM circle_details
       WHERE viewer_id = ? AND event_id = ? AND circle_id IN (SELECT value FROM json_each(?))`,
      [...getScopeParameters(scope), JSON.stringify(circleIds)],
    );
    await connection.runAsync(
      `REPLACE INTO circle_details (viewer_id, event_id, circle_id, detail_json)
       SELECT ?1, event_id, value ->> 'id', value FROM catalogs, json_each(?3) WHERE event_id = ?2`,
      [...getScopeParameters(scope), JSON.stringify(details)],
    );
  });
}

/** Deletes the details and messages that are stored for the viewer `userId`. */
export function deleteCircleDetails(catalogDatabase, userId) {
  const viewerId = userId ?? SIGNED_OUT_VIEWER_ID;
  return catalogDatabase.runTransaction(async (connection) => {
    await connection.runAsync('DELETE FROM circle_details WHERE viewer_id = ?', [viewerId]);
    await connection.runAsync('DELETE FROM circle_messages WHERE viewer_id = ?', [viewerId]);
  });
}

/** Marks the details of `circleIds` as stale in every event. */
export function markCircleDetailsStale(catalogDatabase, userId, circleIds) {
  return catalogDatabase.runTransaction((connection) =>
    connection.runAsync(
      'UPDATE circle_details SET is_stale = TRUE WHERE viewer_id = ? AND circle_id IN (SELECT value FROM json_each(?))',
      [userId, JSON.stringify(circleIds)],
    ),
  );
}
