import { EMPTY_CHECKLIST } from '../utils/checklist/checklist';

/** @typedef {import('../utils/checklist/checklist').Checklist} Checklist */

async function writeQueue(connection, keyParameters, previousQueue, nextQueue) {
  const previousEdits = new Set(previousQueue);
  const nextEdits = new Set(nextQueue);
  const removedSequences = previousQueue.filter((edit) => !nextEdits.has(edit)).map((edit) => edit.sequence);
  const addedEdits = nextQueue.filter((edit) => !previousEdits.has(edit));

  await connection.runAsync(
    'DELETE FROM queued_edits WHERE user_id = ? AND event_id = ? AND sequence IN (SELECT value FROM json_each(?))',
    [...keyParameters, JSON.stringify(removedSequences)],
  );
  await connection.runAsync(
    `INSERT INTO queued_edits (user_id, event_id, sequence, edit_json)
     SELECT ?, ?, value ->> 'sequence', value FROM json_each(?)`,
    [...keyParameters, JSON.stringify(addedEdits)],
  );
}

/** @returns {Promise<Checklist>} */
export function readChecklist(userDatabase, { userId, eventId }) {
  const keyParameters = [userId, eventId];
  return userDatabase.runTransaction(async (connection) => {
    const syncedRow = await connection.getFirstAsync(
      'SELECT records_json FROM synced_records WHERE user_id = ? AND event_id = ?',
      keyParameters,
    );
    const queueRows = await connection.getAllAsync(
      'SELECT edit_json FROM queued_edits WHERE user_id = ? AND event_id = ? ORDER BY sequence',
      keyParameters,
    );
    const spaceCodesRow = await connection.getFirstAsync(
      'SELECT space_codes_json FROM known_space_codes WHERE user_id = ? AND event_id = ?',
      keyParameters,
    );
    return {
      synced: syncedRow ? JSON.parse(syncedRow.records_json) : EMPTY_CHECKLIST.synced,
      queue: queueRows.map((row) => JSON.parse(row.edit_json)),
      knownSpaceCodes: spaceCodesRow ? JSON.parse(spaceCodesRow.space_codes_json) : {},
    };
  });
}

/**
 * Writes the parts of `next` that are not identical to those of `previous`, in one transaction.
 * @param {Checklist} previous What the database holds.
 * @param {Checklist} next
 */
export function saveChecklist(userDatabase, { userId, eventId }, previous, next) {
  const keyParameters = [userId, eventId];
  return userDatabase.runTransaction(async (connection) => {
    if (next.synced !== previous.synced) {
      await connection.runAsync(
        'REPLACE INTO synced_records (user_id, event_id, records_json) VALUES (?, ?, ?)',
        [...keyParameters, JSON.stringify(next.synced)],
      );
    }
    if (next.queue !== previous.queue)
      await writeQueue(connection, keyParameters, previous.queue, next.queue);
    if (next.knownSpaceCodes !== previous.knownSpaceCodes) {
      await connection.runAsync(
        'REPLACE INTO known_space_codes (user_id, event_id, space_codes_json) VALUES (?, ?, ?)',
        [...keyParameters, JSON.stringify(next.knownSpaceCodes)],
      );
    }
  });
}

/**
 * Counts unsent user actions. The edits of one action, such as a reorder, share a timestamp.
 * @param {number | null} [eventId] Null counts every event.
 */
export function countPendingChanges(userDatabase, userId, eventId = null) {
  return userDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync(
      `SELECT count(DISTINCT edit_json ->> 'timestamp') AS action_count
       FROM queued_edits WHERE user_id = ? AND event_id = coalesce(?, event_id)`,
      [userId, eventId],
    );
    return row.action_count;
  });
}

/** Resolves to whether a user other than `userId` has unsent edits, which an expired session leaves. */
export function hasOtherUserQueue(userDatabase, userId) {
  return userDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync('SELECT 1 FROM queued_edits WHERE user_id <> ?', [userId]);
    return row !== null;
  });
}

export function listPendingEventIds(userDatabase, userId) {
  return userDatabase.runTransaction(async (connection) => {
    const rows = await connection.getAllAsync(
      'SELECT DISTINCT event_id FROM queued_edits WHERE user_id = ?',
      [userId],
    );
    return rows.map((row) => row.event_id);
  });
}
