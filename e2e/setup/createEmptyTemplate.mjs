import { dropDatabase } from '../../dev/support/postgres.mjs';
import { buildServer } from '../../dev/support/serverProcess.mjs';
import { createMigratedDatabase } from '../../dev/support/temporaryServer.mjs';

/** Creates the migrated database that each test copies. */
export default async function createEmptyTemplate() {
  buildServer();
  const databaseUrl = await createMigratedDatabase();
  process.env.E2E_TEMPLATE_DATABASE_URL = databaseUrl;
  return () => dropDatabase(databaseUrl);
}
