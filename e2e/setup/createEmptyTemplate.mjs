import { createDatabase, dropDatabase } from '../../dev/support/postgres.mjs';
import { buildServer, runServerCommand } from '../../dev/support/serverProcess.mjs';
import { generateDatabaseUrl } from '../support/testServer.mjs';

/** Creates the migrated database that each test copies. */
export default async function createEmptyTemplate() {
  buildServer();
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  await runServerCommand(databaseUrl, ['migrate']);
  process.env.E2E_TEMPLATE_DATABASE_URL = databaseUrl;
  return () => dropDatabase(databaseUrl);
}
