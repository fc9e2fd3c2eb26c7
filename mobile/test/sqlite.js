// This build embeds its WebAssembly, so it loads in every Jest environment.
import initSqlJs from 'sql.js/dist/sql-wasm-inline';

function selectRows(database, sql, parameters = []) {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * An in-memory SQLite adapter. Databases outlive `closeDatabase`, so a second app on the same adapter is a restart.
 * @returns {import('../src/database/createDatabase').SqliteAdapter}
 */
export function createTestSqlite() {
  const databases = new Map();
  let isDiskFull = false;

  function createConnection(database) {
    return {
      execAsync: async (sql) => database.exec(sql),
      getAllAsync: async (sql, parameters) => selectRows(database, sql, parameters),
      getFirstAsync: async (sql, parameters) => selectRows(database, sql, parameters)[0] ?? null,
      async runAsync(sql, parameters = []) {
        if (isDiskFull) throw new Error('database or disk is full');
        database.run(sql, parameters);
        return { changes: database.getRowsModified() };
      },
    };
  }

  async function runTransaction(name, runQueries) {
    const database = databases.get(name);
    database.exec('BEGIN');
    try {
      await runQueries(createConnection(database));
      database.exec('COMMIT');
    } catch (error) {
      database.exec('ROLLBACK');
      throw error;
    }
  }

  return {
    async openDatabase(name) {
      const { Database } = await initSqlJs();
      if (!databases.has(name)) databases.set(name, new Database());
      return {
        runTransaction: (runQueries) => runTransaction(name, runQueries),
        closeDatabase: async () => {},
      };
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
    /** Replaces the database file with bytes that are not a database. */
    async corruptDatabase(name) {
      const { Database } = await initSqlJs();
      databases.set(name, new Database(new Uint8Array(4096).fill(0xff)));
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
