/** @returns {Promise<{events: import('@meguri/common/schema').Event[], savedAt: number} | null>} */
export function readEventList(catalogDatabase) {
  return catalogDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync('SELECT events_json, saved_at FROM event_list');
    return row && { events: JSON.parse(row.events_json), savedAt: row.saved_at };
  });
}

export function saveEventList(catalogDatabase, { events, savedAt }) {
  return catalogDatabase.runTransaction((connection) =>
    connection.runAsync('REPLACE INTO event_list (id, events_json, saved_at) VALUES (1, ?, ?)', [
      JSON.stringify(events),
      savedAt,
    ]),
  );
}
