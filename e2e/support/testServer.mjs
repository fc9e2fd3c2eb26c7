import { mkdirSync, readdirSync, statSync, symlinkSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { createDatabase } from '../../dev/support/postgres.mjs';
import { generateDatabaseUrl, startTemporaryServer } from '../../dev/support/temporaryServer.mjs';

/** Links are faster than copies, and a server that deletes a file removes only its own link. */
function linkFiles(sourceDirectory, targetDirectory) {
  for (const relativePath of readdirSync(sourceDirectory, { recursive: true })) {
    const sourcePath = resolve(sourceDirectory, relativePath);
    if (statSync(sourcePath).isDirectory()) continue;

    const targetPath = join(targetDirectory, relativePath);
    mkdirSync(dirname(targetPath), { recursive: true });
    symlinkSync(sourcePath, targetPath);
  }
}

/** Starts a temporary server on a copy of the template's database and media. */
export async function startTestServer({ port, environment } = {}) {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl, process.env.E2E_TEMPLATE_DATABASE_URL);
  const server = await startTemporaryServer({
    databaseUrl,
    port,
    environment: { DATABASE_POOL_SIZE: '4', ...environment },
  });
  if (process.env.E2E_MEDIA_DIRECTORY) linkFiles(process.env.E2E_MEDIA_DIRECTORY, server.mediaDirectory);
  return server;
}
