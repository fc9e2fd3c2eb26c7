import { test as base, expect } from '@playwright/test';
import getPort from 'get-port';
import { LOOPBACK_ADDRESS } from '../../dev/support/ports.mjs';
import { startSocialSignIn } from '../../dev/support/socialSignIn.mjs';
import { serveApp } from './appServer.mjs';
import { createBuilders } from './builders.mjs';
import { startTestServer } from './testServer.mjs';

export { expect };

/** Runs in the browser before the app, on every load. */
function configureApp({ apiUrl, session, showsDevelopmentPanel }) {
  globalThis.MEGURI_API_URL = apiUrl;
  globalThis.MEGURI_HIDE_DEVELOPMENT_PANEL = !showsDevelopmentPanel;
  // The session is stored only once, so that a reload does not undo a sign-out.
  if (!session || localStorage.getItem(`stored.${session.token}`)) return;
  localStorage.setItem(`stored.${session.token}`, 'true');
  localStorage.setItem('session.token', session.token);
  localStorage.setItem('session.user', JSON.stringify(session.user));
}

export const test = base.extend({
  hasSocialSignIn: [false, { option: true }],
  appUrl: [({}, provide) => serveApp(provide), { scope: 'worker' }],
  serverPort: async ({}, provide) => provide(await getPort()),

  serverEnvironment: async ({ hasSocialSignIn, serverPort, appUrl }, provide) => {
    if (!hasSocialSignIn) {
      await provide({});
      return;
    }
    const { environment, stopProvider } = await startSocialSignIn({
      port: 0,
      publicUrl: `http://${LOOPBACK_ADDRESS}:${serverPort}`,
      appBaseUrls: [`${appUrl}/`],
    });
    await provide(environment);
    await stopProvider();
  },

  /** This test's own server process, database, media and mail, with the builders of builders.mjs. */
  server: async ({ serverPort, serverEnvironment }, provide, testInfo) => {
    const server = await startTestServer({ port: serverPort, environment: serverEnvironment });
    await provide({ ...server, ...createBuilders(server) });
    await server.stopServer();
    if (testInfo.status !== testInfo.expectedStatus)
      await testInfo.attach('server.log', { body: server.getLog() });
  },

  /** `openApp({account})` loads the app, signed in if `account` is given. An uncaught error in it fails the test. */
  openApp: async ({ server, appUrl, page: defaultPage }, provide) => {
    const uncaughtErrors = [];
    await provide(async ({ account, page = defaultPage, path = '/', showsDevelopmentPanel = false } = {}) => {
      const session = account && { token: account.token, user: account.user };
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await page
        .context()
        .addInitScript(configureApp, { apiUrl: server.url, session, showsDevelopmentPanel });
      await page.goto(appUrl + path);
      return page;
    });
    expect(uncaughtErrors).toEqual([]);
  },

  /** Like `openApp`, in a new browser context with its own storage and network state. Resolves to its page. */
  openAppOnSecondPhone: async ({ browser, openApp }, provide) => {
    const context = await browser.newContext();
    await provide(async (options) => openApp({ ...options, page: await context.newPage() }));
    await context.close();
  },
});
