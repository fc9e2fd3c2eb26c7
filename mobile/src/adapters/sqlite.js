import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** @type {import('../database/createDatabase').SqliteAdapter} */
export const sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name);
    return {
      runTransaction: (runQueries) => database.withExclusiveTransactionAsync(runQueries),
      closeDatabase: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
