// Databases and servers that a test or benchmark creates and deletes.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, DATABASE_URL, dropDatabase, replaceDatabaseName } from './postgres.mjs';
import { runServerCommand, startServer } from './serverProcess.mjs';

export function generateDatabaseUrl() {
  return replaceDatabaseName(DATABASE_URL, `meguri_temporary_${randomBytes(8).toString('hex')}`);
}

/** Resolves to the URL of a new database with the current schema. */
export async function createMigratedDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  await runServerCommand(databaseUrl, ['migrate']);
  return databaseUrl;
}

export async function deleteServerData({ databaseUrl, dataDirectory }) {
  await dropDatabase(databaseUrl);
  await rm(dataDirectory, { recursive: true, force: true });
}

/**
 * Like `startServer`, with a new `dataDirectory`. That directory and the database at `databaseUrl` are deleted
 * when the server stops or fails to start.
 */
export async function startTemporaryServer({ databaseUrl, port, environment }) {
  const storage = { databaseUrl, dataDirectory: await mkdtemp(join(tmpdir(), 'meguri-server-')) };
  const server = await startServer({ ...storage, port, environment }).catch(async (error) => {
    await deleteServerData(storage);
    throw error;
  });

  async function stopServer() {
    await server.stopServer();
    await deleteServerData(storage);
  }
  return { ...server, ...storage, stopServer };
}
