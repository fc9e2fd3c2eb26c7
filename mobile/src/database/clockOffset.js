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
