import { getScopeParameters } from './circleDetails';

/**
 * @param {import('./circleDetails').DetailScope} scope
 * @returns {Promise<import('@meguri/common/schema').Message[] | null>} The newest page, as last downloaded.
 */
export function readCircleMessages(catalogDatabase, scope, circleId) {
  return catalogDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync(
      'SELECT messages_json FROM circle_messages WHERE viewer_id = ? AND event_id = ? AND circle_id = ?',
      [...getScopeParameters(scope), circleId],
    );
    return row && JSON.parse(row.messages_json);
  });
}

/** @param {import('./circleDetails').DetailScope} scope */
export function listCircleIdsWithMessagePage(catalogDatabase, scope) {
  return catalogDatabase.runTransaction(async (connection) => {
    const rows = await connection.getAllAsync(
      'SELECT circle_id FROM circle_messages WHERE viewer_id = ? AND event_id = ?',
      getScopeParameters(scope),
    );
    return rows.map((row) => row.circle_id);
  });
}

/**
 * Like `replaceCircleDetails`, it stores nothing without the event's catalog.
 * @param {import('./circleDetails').DetailScope} scope
 */
export function saveCircleMessages(catalogDatabase, scope, circleId, messages) {
  return catalogDatabase.runTransaction((connection) =>
    connection.runAsync(
      `REPLACE INTO circle_messages (viewer_id, event_id, circle_id, messages_json)
       SELECT ?1, event_id, ?3, ?4 FROM catalogs WHERE event_id = ?2`,
      [...getScopeParameters(scope), circleId, JSON.stringify(messages)],
    ),
  );
}

/** Applies `transformMessages` to the stored page of `circleId` in every event. */
export function updateCircleMessages(catalogDatabase, userId, circleId, transformMessages) {
  return catalogDatabase.runTransaction(async (connection) => {
    const rows = await connection.getAllAsync(
      'SELECT event_id, messages_json FROM circle_messages WHERE viewer_id = ? AND circle_id = ?',
      [userId, circleId],
    );
    for (const row of rows) {
      await connection.runAsync(
        'UPDATE circle_messages SET messages_json = ? WHERE viewer_id = ? AND event_id = ? AND circle_id = ?',
        [JSON.stringify(transformMessages(JSON.parse(row.messages_json))), userId, row.event_id, circleId],
      );
    }
  });
}
