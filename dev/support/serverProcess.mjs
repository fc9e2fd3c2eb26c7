import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { resolveRepositoryPath } from './paths.mjs';
import { LOOPBACK_ADDRESS } from './ports.mjs';

const POLL_INTERVAL_MS = 50;

/** Compiles the server, unless MEGURI_SERVER_BINARY names one, and stores its path in that variable. */
export function buildServer({ profile = 'dev' } = {}) {
  if (process.env.MEGURI_SERVER_BINARY) return;
  const cargoArguments = [
    'build',
    '--locked',
    `--profile=${profile}`,
    '--message-format=json-render-diagnostics',
  ];
  const output = execFileSync('cargo', cargoArguments, {
    cwd: resolveRepositoryPath('server'),
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const messages = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  process.env.MEGURI_SERVER_BINARY = messages.findLast((message) => message.executable).executable;
}

/** Runs a subcommand of the server and resolves to its standard output. */
export async function runServerCommand(databaseUrl, commandArguments, input) {
  const result = promisify(execFile)(process.env.MEGURI_SERVER_BINARY, commandArguments, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  result.child.stdin.end(input);
  return (await result).stdout.trim();
}

export function createAdministrator(databaseUrl, { email, displayName, password }) {
  return runServerCommand(
    databaseUrl,
    ['create-admin', '--email', email, '--display-name', displayName],
    password,
  );
}

/** Creates the media and mail directories under `dataDirectory` and returns the environment of `serve`. */
export function prepareServerEnvironment({ databaseUrl, dataDirectory, port }) {
  const mediaDirectory = join(dataDirectory, 'media');
  const mailDirectory = join(dataDirectory, 'mail');
  mkdirSync(mediaDirectory, { recursive: true });
  mkdirSync(mailDirectory, { recursive: true });
  return {
    RUST_LOG: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 'development-only-secret-of-sufficient-length',
    BIND_ADDRESS: `${LOOPBACK_ADDRESS}:${port}`,
    PUBLIC_URL: `http://${LOOPBACK_ADDRESS}:${port}`,
    MEDIA_DIRECTORY: mediaDirectory,
    MAIL_DIRECTORY: mailDirectory,
    // Mail to the demo addresses must never reach an SMTP server that the shell has configured.
    SMTP_URL: undefined,
    MAIL_FROM: 'Meguri <no-reply@example.com>',
    CONTACT_EMAIL: 'support@example.com',
  };
}

/** Polls `url` while `isRunning()` is true. Resolves to whether it responded with a 2xx status. */
export async function waitForUrl(url, isRunning) {
  while (isRunning()) {
    const response = await fetch(url, { headers: { Connection: 'close' } }).catch(() => null);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

/** Starts the server on loopback and resolves once it is healthy. */
export async function startServer({ databaseUrl, dataDirectory, port, environment }) {
  const env = {
    ...prepareServerEnvironment({ databaseUrl, dataDirectory, port: port ?? (await getPort()) }),
    ...environment,
  };
  const child = spawn(process.env.MEGURI_SERVER_BINARY, ['serve'], {
    env,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const closed = once(child, 'close');
  let log = '';
  child.stderr.setEncoding('utf8').on('data', (text) => (log += text));

  const isHealthy = await waitForUrl(
    `${env.PUBLIC_URL}/health`,
    () => child.exitCode === null && !child.signalCode,
  );
  if (!isHealthy) {
    await closed;
    throw new Error(`The server exited during startup:\n${log}`);
  }

  async function stopServer() {
    // Actix treats SIGINT as an immediate shutdown, whereas SIGTERM waits for open WebSockets.
    child.kill('SIGINT');
    await closed;
  }
  return {
    url: env.PUBLIC_URL,
    processId: child.pid,
    databaseUrl,
    mediaDirectory: env.MEDIA_DIRECTORY,
    mailDirectory: env.MAIL_DIRECTORY,
    getLog: () => log,
    stopServer,
  };
}
