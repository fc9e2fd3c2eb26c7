import { join } from 'node:path';
import { CONSOLE_PROJECT_DIRECTORY } from '../../dev/support/console.mjs';
import { expect, test as base } from './fixtures.mjs';

export { expect };

export const consoleFixtures = {
  viewport: { width: 1440, height: 900 },
  hasTouch: false,
  serverEnvironment: { CONSOLE_DIRECTORY: join(CONSOLE_PROJECT_DIRECTORY, 'dist') },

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
