import { createTestSqlite } from '../../test/sqlite';
import { createDatabase } from './createDatabase';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');";
const ADD_COLOR = "ALTER TABLE notes ADD COLUMN color TEXT DEFAULT 'red';";

function openNotes(sqlite, migrations = [CREATE_NOTES], isDisposable = false) {
  return createDatabase(sqlite, { name: 'notes.db', migrations, isDisposable });
}

function listNotes(database) {
  return database.runTransaction((connection) => connection.getAllAsync('SELECT * FROM notes'));
}

test('an upgrade applies only the new migrations and keeps the rows', async () => {
  const sqlite = createTestSqlite();
  await listNotes(openNotes(sqlite));

  expect(await listNotes(openNotes(sqlite, [CREATE_NOTES, ADD_COLOR]))).toEqual([
    { text: 'first', color: 'red' },
  ]);
});

test('a failed upgrade leaves the previous schema', async () => {
  const sqlite = createTestSqlite();
  await listNotes(openNotes(sqlite));

  await expect(listNotes(openNotes(sqlite, [CREATE_NOTES, ADD_COLOR, 'NOT SQL']))).rejects.toThrow(
    'syntax error',
  );

  expect(await listNotes(openNotes(sqlite))).toEqual([{ text: 'first' }]);
});

test('a concurrent transaction never sees the writes of one that fails', async () => {
  const database = openNotes(createTestSqlite());
  const failingWrite = database.runTransaction(async (connection) => {
    await connection.runAsync('DELETE FROM notes');
    await connection.runAsync('NOT SQL');
  });

  const [, read] = await Promise.allSettled([failingWrite, listNotes(database)]);

  expect(read.value).toEqual([{ text: 'first' }]);
});

test('a full disk is reported although SQLite has already rolled back', async () => {
  const write = openNotes(createTestSqlite()).runTransaction(async (connection) => {
    await connection.execAsync('PRAGMA max_page_count = 2');
    await connection.runAsync('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]);
  });

  await expect(write).rejects.toMatchObject({ code: 'storage_full' });
});

test('a corrupt disposable database is created again', async () => {
  const sqlite = createTestSqlite();
  await sqlite.corruptDatabase('notes.db');
  const database = openNotes(sqlite, [CREATE_NOTES], true);

  await expect(listNotes(database)).rejects.toMatchObject({ code: 'storage_failed' });

  expect(await listNotes(database)).toEqual([{ text: 'first' }]);
});

test('a transaction does not delete a corrupt database that is not disposable', async () => {
  const sqlite = createTestSqlite();
  await sqlite.corruptDatabase('notes.db');
  jest.spyOn(sqlite, 'deleteDatabase');

  await expect(listNotes(openNotes(sqlite))).rejects.toMatchObject({ code: 'storage_corrupt' });

  expect(sqlite.deleteDatabase).not.toHaveBeenCalled();
});

test('deleteFileIfCorrupt makes a corrupt database usable without a restart', async () => {
  const sqlite = createTestSqlite();
  await sqlite.corruptDatabase('notes.db');
  const database = openNotes(sqlite);
  await expect(listNotes(database)).rejects.toThrow('not a database');

  await database.deleteFileIfCorrupt();

  expect(await listNotes(database)).toEqual([{ text: 'first' }]);
});

test('deleteFileIfCorrupt keeps the file after any other failure', async () => {
  const database = openNotes(createTestSqlite());
  await database.runTransaction((connection) => connection.runAsync("UPDATE notes SET text = 'edited'"));
  await expect(database.runTransaction((connection) => connection.runAsync('NOT SQL'))).rejects.toThrow(
    'syntax error',
  );

  await database.deleteFileIfCorrupt();

  expect(await listNotes(database)).toEqual([{ text: 'edited' }]);
});
