import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { EXPO_PROJECT_DIRECTORY } from '../../dev/support/expo.mjs';
import { LOOPBACK_ADDRESS } from '../../dev/support/ports.mjs';

/** Serves the exported app while `runTests(appUrl)` runs, unless E2E_APP_URL names a running app. */
export async function serveApp(runTests) {
  if (process.env.E2E_APP_URL) {
    await runTests(process.env.E2E_APP_URL);
    return;
  }
  const serveFile = sirv(join(EXPO_PROJECT_DIRECTORY, 'dist'), { single: true });
  const server = createServer(serveFile).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  await runTests(`http://${LOOPBACK_ADDRESS}:${server.address().port}`);
  server.close();
}
