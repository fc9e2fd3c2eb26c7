import { OPEN_APPLICATIONS } from './support/builders.mjs';
import { getButton } from './support/controls.mjs';
import { createImageFile, pickFiles } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';
import { emulateFontScale } from './support/fontScale.mjs';
import { createRepresentative } from './support/representative.mjs';

// The area of a 320 × 568 pt phone between its system bars.
test.use({ viewport: { width: 320, height: 496 } });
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

test('an empty list scrolls to its action at 200% text size', async ({ server, openApp }) => {
  const page = await openApp({ account: await server.signUp(), path: '/applications' });

  await scrollDownOver(page.getByText('No applications yet'));

  await expect(getButton(page, 'Browse events')).toBeInViewport({ ratio: 1 });
});

test('the reason for a rejected cut is in view at 200% text size', async ({ server, openApp }) => {
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });
  const page = await openApp({
    account: await createRepresentative(server),
    path: `/events/${event.id}/apply`,
  });
  // Chromium would keep the pressed button in position when content is inserted above it. A phone does not.
  await page.addStyleTag({ content: '* { overflow-anchor: none; }' });
  await getButton(page, 'Next: space and days').click();
  await page.getByRole('checkbox', { name: 'Day 1' }).check();
  await getButton(page, 'Next: circle cut').click();

  await pickFiles(getButton(page, 'From Photos'), await createImageFile({ width: 636 }));

  await expect(page.getByRole('alert')).toBeInViewport();
});
