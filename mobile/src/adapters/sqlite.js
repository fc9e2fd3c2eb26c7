import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/**
 * When Android recreates the activity, the app mounts again and reopens its databases. expo-sqlite counts each
 * `openDatabaseAsync` and refuses to delete a file until all are closed, so each name is opened only once.
 */
const handlesByName = new Map();

async function openHandle(name) {
  const database = await openDatabaseAsync(name);
  // A transaction of the previous mount can still be running, and a concurrent one would fail with SQLITE_BUSY.
  const mutex = new Mutex();
  return {
    runTransaction: (runQueries) =>
      mutex.runExclusive(() => database.withExclusiveTransactionAsync(runQueries)),
    closeDatabase: () =>
      mutex.runExclusive(async () => {
        await database.closeAsync();
        handlesByName.delete(name);
      }),
  };
}

/** @type {import('../database/createDatabase').SqliteAdapter} */
export const sqlite = {
  async openDatabase(name) {
    if (!handlesByName.has(name)) handlesByName.set(name, await openHandle(name));
    return handlesByName.get(name);
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
