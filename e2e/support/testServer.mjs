import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import {
  createDatabase,
  DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/support/postgres.mjs';
import { LOOPBACK_ADDRESS, startServer } from '../../dev/support/serverProcess.mjs';
import { startSocialSignIn } from '../../dev/support/socialSignIn.mjs';

export function generateDatabaseUrl() {
  return replaceDatabaseName(DATABASE_URL, `meguri_e2e_${randomBytes(8).toString('hex')}`);
}

/** Starts a server on a copy of the template database. `stop` also deletes the server's data. */
export async function startTestServer({ hasSocialSignIn, serverEnvironment }) {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl, process.env.E2E_TEMPLATE_DATABASE_URL);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'meguri-e2e-'));
  const port = await getPort();
  const socialSignIn = hasSocialSignIn
    ? await startSocialSignIn({
        port: 0,
        publicUrl: `http://${LOOPBACK_ADDRESS}:${port}`,
        appBaseUrls: [`${process.env.E2E_APP_URL}/`],
      })
    : undefined;
  const sharedMedia = process.env.E2E_MEDIA_DIRECTORY && { MEDIA_DIRECTORY: process.env.E2E_MEDIA_DIRECTORY };
  const environment = {
    DATABASE_POOL_SIZE: '4',
    ...sharedMedia,
    ...socialSignIn?.environment,
    ...serverEnvironment,
  };
  const server = await startServer({ databaseUrl, dataDirectory, port, environment });

  async function stop() {
    await Promise.all([server.stop(), socialSignIn?.stop()]);
    await Promise.all([dropDatabase(databaseUrl), rm(dataDirectory, { recursive: true, force: true })]);
  }
  return { ...server, stop };
}
