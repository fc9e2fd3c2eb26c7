import { prepareDemo } from '../../dev/seed/demoDatabase.mjs';
import { resolveRepositoryPath } from '../../dev/support/paths.mjs';
import { buildServer } from '../../dev/support/serverProcess.mjs';
import { deleteServerData, generateDatabaseUrl } from '../../dev/support/temporaryServer.mjs';

/** Seeds the database that each screenshot test copies, unless a running demo or a seeded template is given. */
export default async function createDemoTemplate() {
  if (process.env.E2E_API_URL) return undefined;
  buildServer();
  if (process.env.E2E_TEMPLATE_DATABASE_URL) return undefined;

  const demo = {
    databaseUrl: generateDatabaseUrl(),
    dataDirectory: resolveRepositoryPath('e2e/.output/demo'),
  };
  try {
    await prepareDemo(demo);
  } catch (error) {
    await deleteServerData(demo);
    throw error;
  }
  process.env.E2E_TEMPLATE_DATABASE_URL = demo.databaseUrl;
  process.env.E2E_MEDIA_DIRECTORY = `${demo.dataDirectory}/media`;
  return () => deleteServerData(demo);
}
