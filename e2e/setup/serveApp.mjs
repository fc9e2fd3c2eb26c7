import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, EXPO_PROJECT_DIRECTORY } from '../../dev/support/expo.mjs';
import { LOOPBACK_ADDRESS } from '../../dev/support/serverProcess.mjs';

/** Exports the development entry point and serves it at E2E_APP_URL, unless that variable is already set. */
export default async function serveApp() {
  if (process.env.E2E_APP_URL) return undefined;

  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify'], {
    cwd: EXPO_PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  const serveFile = sirv(join(EXPO_PROJECT_DIRECTORY, 'dist'), { single: true });
  const server = createServer(serveFile).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  process.env.E2E_APP_URL = `http://${LOOPBACK_ADDRESS}:${server.address().port}`;
  return () => server.close();
}
