import { getTopDialog, waitUntilLoaded } from './console.mjs';
import { consoleFixtures } from './consoleFixtures.mjs';
import { getButton } from './controls.mjs';
import { createCsvFile, pickFiles } from './files.mjs';
import { expect, test as base, TEST_LOGINS } from './screenshotFixtures.mjs';
import { createConsoleTranslator } from './translations.mjs';

export { expect, TEST_LOGINS };

export const NARROW_VIEWPORT = { width: 360, height: 780 };
export const TABLET_VIEWPORT = { width: 1024, height: 768 };

export const test = base.extend(consoleFixtures).extend({
  /** Steps that find controls by translation key. `capturePage` waits until nothing is loading. */
  steps: async ({ server, page, openConsole, captureScreen, locale }, provide) => {
    const t = createConsoleTranslator(locale);
    await provide({
      t,
      openAs: async (login, path) => openConsole({ account: await server.signIn(login), path }),
      openPath: (path) => openConsole({ path }),
      pressButton: (key) => getButton(page, t(key)).first().click(),
      closeDialog: () => page.keyboard.press('Escape'),
      async chooseFile(lines, name) {
        await pickFiles(getButton(page, t('imports.chooseFile')), { ...createCsvFile(lines), name });
        await expect(getTopDialog(page).getByText(name, { exact: true })).toBeVisible();
      },
      async capturePage(name) {
        await waitUntilLoaded(page);
        await captureScreen(name);
      },
    });
  },
});
