const USER_TABLES = ['synced_records', 'queued_edits', 'known_space_codes', 'blocked_users'];

export function readBlockedUsers(userDatabase, userId) {
  return userDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync('SELECT blocks_json FROM blocked_users WHERE user_id = ?', [
      userId,
    ]);
    return row && JSON.parse(row.blocks_json);
  });
}

export function saveBlockedUsers(userDatabase, userId, blocks) {
  return userDatabase.runTransaction((connection) =>
    connection.runAsync('REPLACE INTO blocked_users (user_id, blocks_json) VALUES (?, ?)', [
      userId,
      JSON.stringify(blocks),
    ]),
  );
}

export function readClockOffset(userDatabase) {
  return userDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync('SELECT offset_ms FROM clock_offset');
    return row?.offset_ms ?? 0;
  });
}

export function saveClockOffset(userDatabase, offsetMs) {
  return userDatabase.runTransaction((connection) =>
    connection.runAsync('REPLACE INTO clock_offset (id, offset_ms) VALUES (1, ?)', [offsetMs]),
  );
}

export function deleteUserData(userDatabase, userId) {
  return userDatabase.runTransaction(async (connection) => {
    for (const table of USER_TABLES)
      await connection.runAsync(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
  });
}
