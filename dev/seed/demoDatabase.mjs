// A seed has an ID. It is written to the database's comment before seeding, and to the data directory
// afterwards. The two differ if seeding was interrupted or if the media belongs to another checkout.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  createDatabase,
  findDatabase,
  getDatabaseName,
  renameDatabase,
  runSql,
  setDatabaseComment,
} from '../support/postgres.mjs';
import { runServerCommand, startServer } from '../support/serverProcess.mjs';

const SEED_ID_PREFIX = 'seed_';

async function renameIncompleteDemo({ databaseUrl, dataDirectory }) {
  const seedId = (await findDatabase(databaseUrl))?.comment;
  if (!seedId?.startsWith(SEED_ID_PREFIX) || existsSync(join(dataDirectory, seedId))) return;

  const newName = `${getDatabaseName(databaseUrl)}_${seedId}`;
  await renameDatabase(databaseUrl, newName);
  console.log(`The demo database was incomplete or its media is missing. It has been renamed to ${newName}.`);
}

async function isDatabaseEmpty(databaseUrl) {
  const rows = await runSql(databaseUrl, 'SELECT 1 FROM users UNION ALL SELECT 1 FROM events LIMIT 1');
  return rows.length === 0;
}

/** Creates the database if it is missing, migrates it, and seeds it if it is empty. */
export async function prepareDemo({ databaseUrl, dataDirectory }) {
  await renameIncompleteDemo({ databaseUrl, dataDirectory });
  if (!(await findDatabase(databaseUrl))) await createDatabase(databaseUrl);
  await runServerCommand(databaseUrl, ['migrate']);
  if (!(await isDatabaseEmpty(databaseUrl))) return;

  console.log('Drawing and uploading the demo content. This happens once.');
  const seedId = SEED_ID_PREFIX + randomBytes(4).toString('hex');
  await setDatabaseComment(databaseUrl, seedId);
  // Imported on demand, because it loads fonts that a later start does not need.
  const { seedDemo } = await import('./seedDemo.mjs');
  const server = await startServer({ databaseUrl, dataDirectory });
  try {
    await seedDemo(server);
  } finally {
    await server.stopServer();
  }
  await writeFile(join(dataDirectory, seedId), '');
}
