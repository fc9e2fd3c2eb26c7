import { getButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { emulateFontScale } from './support/fontScale.mjs';

test.use({ viewport: { width: 320, height: 568 } });
test.beforeEach(({ page }) => page.addInitScript(emulateFontScale, 2));

async function scrollDownOver(locator) {
  await locator.hover();
  await locator.page().mouse.wheel(0, 1000);
}

test('a signed-out view scrolls to its action at 200% text size', async ({ openApp }) => {
  const page = await openApp({ path: '/my-circle' });

  await scrollDownOver(page.getByText(/^Sign in to/));

  await expect(getButton(page, 'Sign in')).toBeInViewport({ ratio: 1 });
});
