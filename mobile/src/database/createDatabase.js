import { Mutex } from 'async-mutex';
import mitt from 'mitt';
import { DataError } from '../utils/dataError';

/**
 * @typedef {Pick<import('expo-sqlite').SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>} Connection
 * @typedef {{runTransaction: (runQueries: (connection: Connection) => Promise<void>) => Promise<void>, closeDatabase: () => Promise<void>}} DatabaseHandle
 * @typedef {{openDatabase: (name: string) => Promise<DatabaseHandle>, deleteDatabase: (name: string) => Promise<void>}} SqliteAdapter
 * @typedef {ReturnType<typeof createDatabase>} Database
 */

// expo-sqlite reports SQLite's result code only in the message.
const DISK_FULL_MESSAGE = /disk is full/;
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|not a database/;

/** Runs `runQueries` in a transaction and returns its result. */
async function runInTransaction(handle, runQueries) {
  let result;
  let queryError;
  try {
    await handle.runTransaction(async (connection) => {
      try {
        result = await runQueries(connection);
      } catch (error) {
        queryError = error;
        throw error;
      }
    });
  } catch (error) {
    // SQLite rolls back by itself on a full disk. expo-sqlite's ROLLBACK then fails and hides that cause.
    throw queryError ?? error;
  }
  return result;
}

async function applyMigrations(connection, migrations) {
  const { user_version: schemaVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (schemaVersion >= migrations.length) return;

  for (const migration of migrations.slice(schemaVersion)) await connection.execAsync(migration);
  await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
}

/**
 * A SQLite database that is opened and migrated by its first transaction. Transactions run one at a time,
 * because each has its own connection and a concurrent writer would fail with SQLITE_BUSY.
 * @param {SqliteAdapter} sqlite
 * @param {object} schema
 * @param {string} schema.name
 * @param {string[]} schema.migrations Append only: `PRAGMA user_version` counts the applied ones.
 * @param {boolean} [schema.isDisposable] Whether a corrupt file is deleted, so that the next transaction starts empty.
 */
export function createDatabase(sqlite, { name, migrations, isDisposable = false }) {
  const mutex = new Mutex();
  const emitter = mitt();
  let handle = null;
  let isMigrated = false;
  let isCorrupt = false;

  async function queryMigratedDatabase(runQueries) {
    handle ??= await sqlite.openDatabase(name);
    if (!isMigrated) await runInTransaction(handle, (connection) => applyMigrations(connection, migrations));
    isMigrated = true;
    return runInTransaction(handle, runQueries);
  }

  async function closeAndDeleteFile() {
    await handle?.closeDatabase();
    handle = null;
    isMigrated = false;
    await sqlite.deleteDatabase(name);
    isCorrupt = false;
    emitter.emit('deletion');
  }

  /**
   * @template Result
   * @param {(connection: Connection) => Promise<Result>} runQueries
   * @returns {Promise<Result>} Rejects with a `DataError` after rolling back.
   */
  function runTransaction(runQueries) {
    return mutex.runExclusive(async () => {
      try {
        return await queryMigratedDatabase(runQueries);
      } catch (error) {
        if (CORRUPTION_MESSAGE.test(error.message)) {
          isCorrupt = true;
          if (!isDisposable) throw new DataError('storage_corrupt', { cause: error });
          await closeAndDeleteFile();
        }
        const code = DISK_FULL_MESSAGE.test(error.message) ? 'storage_full' : 'storage_failed';
        throw new DataError(code, { cause: error });
      }
    });
  }

  /** Deletes the file if a transaction has found it corrupt, so that the next transaction starts empty. */
  function deleteFileIfCorrupt() {
    return mutex.runExclusive(async () => {
      if (isCorrupt) await closeAndDeleteFile();
    });
  }

  /** Unlike deleting rows, this needs no free space for a journal. The next transaction starts empty. */
  function deleteFile() {
    return mutex.runExclusive(async () => {
      // Opening creates a missing file, which `deleteDatabase` would reject.
      handle ??= await sqlite.openDatabase(name);
      await closeAndDeleteFile();
    });
  }

  /**
   * Calls `listener` after each deletion of the file.
   * @returns {() => void} A function that removes `listener`.
   */
  function addDeletionListener(listener) {
    emitter.on('deletion', listener);
    return () => emitter.off('deletion', listener);
  }

  return { runTransaction, deleteFile, deleteFileIfCorrupt, addDeletionListener };
}
