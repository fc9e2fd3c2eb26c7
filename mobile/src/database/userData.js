/** @typedef {'blockedUsers' | 'ownCircle' | 'applications'} UserResourceName */

const USER_TABLES = ['synced_records', 'queued_edits', 'known_space_codes', 'user_resources'];

/**
 * Resolves to the last downloaded copy of a resource, or to null if there is none.
 * @param {UserResourceName} resourceName
 */
export function readUserResource(userDatabase, userId, resourceName) {
  return userDatabase.runTransaction(async (connection) => {
    const row = await connection.getFirstAsync(
      'SELECT resource_json FROM user_resources WHERE user_id = ? AND resource_name = ?',
      [userId, resourceName],
    );
    return row && JSON.parse(row.resource_json);
  });
}

/** @param {UserResourceName} resourceName */
export function saveUserResource(userDatabase, userId, resourceName, resource) {
  return userDatabase.runTransaction((connection) =>
    connection.runAsync(
      'REPLACE INTO user_resources (user_id, resource_name, resource_json) VALUES (?, ?, ?)',
      [userId, resourceName, JSON.stringify(resource)],
    ),
  );
}

function deleteUserRows(userDatabase, userId) {
  return userDatabase.runTransaction(async (connection) => {
    for (const table of USER_TABLES)
      await connection.runAsync(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
  });
}

/** Deletes the rows of `userId`, or the whole file if it is corrupt, so that the next session can use it. */
export async function deleteUserData(userDatabase, userId) {
  try {
    await deleteUserRows(userDatabase, userId);
  } catch (error) {
    if (error.code !== 'storage_corrupt') throw error;
  }
  await userDatabase.deleteFileIfCorrupt();
}
