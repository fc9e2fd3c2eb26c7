import { buildConsole } from '../../dev/support/console.mjs';
import { expect, test as base } from './fixtures.mjs';

export { expect };

export const consoleFixtures = {
  viewport: { width: 1440, height: 900 },
  hasTouch: false,

  // Playwright requires the empty pattern. The build runs once per worker, and only for back office tests.
  // eslint-disable-next-line no-empty-pattern
  consoleDirectory: [({}, provide) => provide(buildConsole()), { scope: 'worker', timeout: 180_000 }],
  serverEnvironment: ({ consoleDirectory }, provide) => provide({ CONSOLE_DIRECTORY: consoleDirectory }),

  /** `openConsole({account, path})` loads the back office from the server. An uncaught error in it fails the test. */
  openConsole: async ({ server, page }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await provide(async ({ account, path = '/' } = {}) => {
      if (account) {
        await page.goto(`${server.url}/console/favicon.svg`);
        const session = JSON.stringify({ token: account.token, user: account.user });
        await page.evaluate((json) => localStorage.setItem('console.session', json), session);
      }
      await page.goto(`${server.url}/console${path}`);
    });
    expect(uncaughtErrors).toEqual([]);
  },
};

export const test = base.extend(consoleFixtures);
