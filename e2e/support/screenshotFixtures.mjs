import { expect } from '@playwright/test';
import { resolveRepositoryPath } from '../../dev/support/paths.mjs';
import { createBuilders } from './builders.mjs';
import { test as base } from './fixtures.mjs';
import { emulateFontScale } from './fontScale.mjs';

export { TEST_LOGINS } from '../../dev/testLogins.mjs';
export { expect };

/** Runs in the browser. Images outside the viewport may load lazily, so they are not awaited. */
function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    return (
      image.complete || bottom <= 0 || right <= 0 || top >= window.innerHeight || left >= window.innerWidth
    );
  });
}

/** Captures until two consecutive frames are equal, which means that animations have ended. */
async function captureStableFrame(page, path) {
  let previousFrame = Buffer.alloc(0);
  async function isFrameUnchanged() {
    await page.waitForFunction(areVisibleImagesLoaded);
    const frame = await page.screenshot({ path, animations: 'disabled' });
    const isUnchanged = frame.equals(previousFrame);
    previousFrame = frame;
    return isUnchanged;
  }
  await expect.poll(isFrameUnchanged, { message: `a stable frame for ${path}`, intervals: [150] }).toBe(true);
}

const runningDemo = process.env.E2E_API_URL && { url: process.env.E2E_API_URL };

export const test = base.extend({
  ...(runningDemo && { server: { ...runningDemo, ...createBuilders(runningDemo) } }),

  /** The phone's text size setting: 1.3 is 130%. */
  fontScale: [1, { option: true }],
  /** The heights of the status bar and the home indicator, as `{top, bottom}` in points. */
  safeAreaInsets: [null, { option: true }],

  page: async ({ page, fontScale, safeAreaInsets }, provide) => {
    if (fontScale !== 1) await page.addInitScript(emulateFontScale, fontScale);
    if (safeAreaInsets) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    }
    await provide(page);
  },

  /** `captureScreen(name)` writes screenshots/PROJECT/NAME.png. */
  captureScreen: async ({ page }, provide, testInfo) => {
    await provide((name) =>
      captureStableFrame(page, resolveRepositoryPath(`screenshots/${testInfo.project.name}/${name}.png`)),
    );
  },
});
