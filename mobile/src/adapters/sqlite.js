import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/**
 * When Android recreates the activity, the app mounts again and reopens its databases. expo-sqlite counts each
 * `openDatabaseAsync` and refuses to delete a file until all are closed, so each name is opened only once.
 */
const databasesByName = new Map();

/** @type {import('../database/createDatabase').SqliteAdapter} */
export const sqlite = {
  async openDatabase(name) {
    const database = databasesByName.get(name) ?? (await openDatabaseAsync(name));
    databasesByName.set(name, database);
    return {
      runTransaction: (runQueries) => database.withExclusiveTransactionAsync(runQueries),
      async closeDatabase() {
        await database.closeAsync();
        databasesByName.delete(name);
      },
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
