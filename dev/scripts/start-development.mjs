// `npm run dev`: builds the server, prepares the demo database, and runs everything until Ctrl-C.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { prepareDemo } from '../seed/demoDatabase.mjs';
import { createConsoleCommand } from '../support/console.mjs';
import { createExpoCommand } from '../support/expo.mjs';
import { resolveRepositoryPath } from '../support/paths.mjs';
import { LOOPBACK_ADDRESS, requireFreePort } from '../support/ports.mjs';
import { DATABASE_URL, findDatabase, getDatabaseName } from '../support/postgres.mjs';
import { buildServer, prepareServerEnvironment, waitForUrl } from '../support/serverProcess.mjs';
import { startSocialSignIn } from '../support/socialSignIn.mjs';

function findLanAddress() {
  if (process.env.MEGURI_LAN_ADDRESS) return process.env.MEGURI_LAN_ADDRESS;
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new Error('--lan found no IPv4 network interface. Set MEGURI_LAN_ADDRESS.');
  return lanInterface.address;
}

async function startDevelopment() {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  const host = isLan ? findLanAddress() : LOOPBACK_ADDRESS;
  const apiPort = await requireFreePort('MEGURI_API_PORT');
  const appPort = await requireFreePort('MEGURI_APP_PORT');
  const consolePort = await requireFreePort('MEGURI_CONSOLE_PORT');
  const oidcPort = await requireFreePort('MEGURI_OIDC_PORT');
  const apiUrl = `http://${host}:${apiPort}`;
  const appUrl = `http://localhost:${appPort}`;
  const demo = {
    databaseUrl: DATABASE_URL,
    dataDirectory: resolveRepositoryPath(`dev/.data/${getDatabaseName(DATABASE_URL)}`),
  };

  // An unreachable PostgreSQL is reported before the build, which takes minutes the first time.
  await findDatabase(DATABASE_URL);
  buildServer();
  await prepareDemo(demo);

  // The identity provider listens on loopback, which a phone cannot reach.
  const socialSignIn = isLan
    ? undefined
    : await startSocialSignIn({
        port: oidcPort,
        publicUrl: apiUrl,
        appBaseUrls: ['meguri://', `${appUrl}/`, `http://${host}:${appPort}/`],
      });
  const serverEnvironment = {
    ...prepareServerEnvironment({ ...demo, port: apiPort }),
    ...socialSignIn?.environment,
    BIND_ADDRESS: `${host}:${apiPort}`,
    PUBLIC_URL: apiUrl,
  };
  const { commands, result } = concurrently(
    [
      { name: 'server', command: `"${process.env.MEGURI_SERVER_BINARY}" serve`, env: serverEnvironment },
      createConsoleCommand({ host: LOOPBACK_ADDRESS, port: consolePort, apiUrl }),
      createExpoCommand({
        port: appPort,
        lanAddress: isLan && host,
        environment: { EXPO_PUBLIC_API_URL: apiUrl },
      }),
    ],
    { killOthersOn: ['success', 'failure'], killSignal: 'SIGINT', prefixColors: ['auto'] },
  );
  const exitCode = result.then(
    () => 0,
    () => 1,
  );

  const isRunning = () => commands.every((command) => !command.exited);
  if ((await waitForUrl(`${apiUrl}/health`, isRunning)) && (await waitForUrl(appUrl, isRunning))) {
    console.log(`
Meguri is running. Press Ctrl-C to stop.
  App          ${appUrl}
  Back office  http://${LOOPBACK_ADDRESS}:${consolePort}/console/
  API          ${apiUrl}
  Mail         ${serverEnvironment.MAIL_DIRECTORY}
  Test logins  dev/testLogins.mjs
`);
  }
  process.exitCode = await exitCode;
  await socialSignIn?.stopProvider();
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
