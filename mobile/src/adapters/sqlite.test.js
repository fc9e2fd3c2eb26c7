import { createDeferred } from '../../test/deferred';
import { sqlite } from './sqlite';

const mockOpenCounts = new Map();
const mockLockedNames = new Set();

// Like the native module, it refuses a second concurrent writer and the deletion of a database that is still open.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    mockOpenCounts.set(name, (mockOpenCounts.get(name) ?? 0) + 1);
    return {
      async withExclusiveTransactionAsync(runQueries) {
        if (mockLockedNames.has(name)) throw new Error(`Database ${name} is locked.`);
        mockLockedNames.add(name);
        await runQueries();
        mockLockedNames.delete(name);
      },
      closeAsync: async () => mockOpenCounts.set(name, mockOpenCounts.get(name) - 1),
    };
  },
  async deleteDatabaseAsync(name) {
    if (mockOpenCounts.get(name) > 0) throw new Error(`Database ${name} is open.`);
  },
}));

test('a database that a remounted app opens again can be deleted', async () => {
  await sqlite.openDatabase('catalog.db');
  const handle = await sqlite.openDatabase('catalog.db');

  await handle.closeDatabase();

  await expect(sqlite.deleteDatabase('catalog.db')).resolves.toBeUndefined();
});

test('a closed database is opened again', async () => {
  const handle = await sqlite.openDatabase('user.db');
  await handle.closeDatabase();

  await sqlite.openDatabase('user.db');

  expect(mockOpenCounts.get('user.db')).toBe(1);
});

test("a remounted app's transaction waits for a transaction of the previous mount", async () => {
  const previousQueries = createDeferred();
  const previousHandle = await sqlite.openDatabase('notes.db');
  previousHandle.runTransaction(() => previousQueries.promise);
  const handle = await sqlite.openDatabase('notes.db');

  const transaction = handle.runTransaction(async () => {});
  previousQueries.resolve();

  await expect(transaction).resolves.toBeUndefined();
});
