import { Mutex } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// In a browser expo-sqlite has no exclusive transactions, and all databases share one worker.
const workerMutex = new Mutex();

/** The browser stand-in for the device's SQLite adapter. */
export const sqlite = {
  openDatabase: (name) =>
    workerMutex.runExclusive(async () => {
      const database = await openDatabaseAsync(name);
      // The browser's file system is slow per write, so large pages store a catalog several times faster.
      await database.execAsync('PRAGMA page_size = 65536');
      return {
        runTransaction: (task) =>
          workerMutex.runExclusive(() => database.withTransactionAsync(() => task(database))),
        closeDatabase: () => workerMutex.runExclusive(() => database.closeAsync()),
      };
    }),
  deleteDatabase: (name) => workerMutex.runExclusive(() => deleteDatabaseAsync(name)),
};
