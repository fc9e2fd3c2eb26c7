import { sqlite } from './sqlite';

const mockOpenCounts = new Map();

// Like the native module, it counts the references to a database and refuses to delete an open one.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    mockOpenCounts.set(name, (mockOpenCounts.get(name) ?? 0) + 1);
    return { closeAsync: async () => mockOpenCounts.set(name, mockOpenCounts.get(name) - 1) };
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
