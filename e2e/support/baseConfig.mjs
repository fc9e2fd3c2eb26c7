import { availableParallelism } from 'node:os';
import which from 'which';

export const HEADLESS_SHELL_COMMAND = 'chromium-headless-shell';
export const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The names of the setup projects. Each runs once, and only if a selected test's project depends on it. */
export const APP_EXPORT = 'export-app';
export const CONSOLE_BUILD = 'build-console';

/** A worker runs Chromium, a server and PostgreSQL backends. */
const CORES_PER_WORKER = 3;
/** A worker opens up to 17 of PostgreSQL's default 100 connections, and the one that seeds the demo up to 29. */
const MAX_WORKER_COUNT = 4;

/** Launches CHROMIUM_PATH, or else the first of `commands` that is on PATH. */
export function createLaunchOptions(commands) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${commands.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  return { executablePath, args: ['--disable-gpu'] };
}

/** What the browser tests and the screenshots share. The timeouts allow for a slow, busy machine. */
export const baseConfig = {
  outputDir: '.output/results',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(MAX_WORKER_COUNT, Math.max(1, Math.floor(availableParallelism() / CORES_PER_WORKER))),
  reporter: 'list',
  projects: [
    { name: APP_EXPORT, testMatch: 'exportApp.setup.mjs', timeout: 0 },
    { name: CONSOLE_BUILD, testMatch: 'buildConsole.setup.mjs', timeout: 0 },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
  },
};
