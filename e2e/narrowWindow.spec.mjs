import { checkCircles } from './support/builders.mjs';
import { getButton } from './support/controls.mjs';
import { expect, test } from './support/fixtures.mjs';
import { emulateFontScale } from './support/fontScale.mjs';

/** Runs in the browser. The result is negative if the text of `element` is truncated. */
function measureUnusedWidth(element) {
  const textRange = document.createRange();
  textRange.selectNodeContents(element);
  return element.getBoundingClientRect().width - textRange.getBoundingClientRect().width;
}

test.use({ viewport: { width: 320, height: 568 } });

test('a grid tile shows its day beside its own space code', async ({ server, openApp }) => {
  const event = await server.importEvent();
  const page = await openApp({ path: `/events/${event.id}/circles` });

  await getButton(page, 'Show as grid').click();

  const tile = getButton(page, '星屑ランプ, East A-01a, Day 1');
  const codeBox = await tile.getByText('A-01a').boundingBox();
  const dayBox = await tile.getByText('Day 1').boundingBox();
  expect(dayBox.x - (codeBox.x + codeBox.width)).toBeCloseTo(4);
});

test.describe('My checks at 130% text size', () => {
  test.beforeEach(async ({ server, page, openApp }) => {
    const event = await server.importEvent();
    const account = await server.signUp();
    await checkCircles(account, event, [{ name: '星屑ランプ' }]);
    await page.addInitScript(emulateFontScale, 1.3);
    await openApp({ account, path: `/events/${event.id}/checks` });
  });

  test('keeps each view label on one line', async ({ page }) => {
    const { height } = await page.getByRole('radiogroup', { name: 'View' }).boundingBox();

    expect(height).toBe(44);
  });

  test('shows its whole title beside a selected day', async ({ page }) => {
    await getButton(page, 'Day').click();
    await page.getByRole('radio', { name: 'Day 2' }).click();
    await expect(getButton(page, 'Day: Day 2')).toBeVisible();

    const title = page.getByRole('heading', { name: 'My checks' });
    // The margin of 4 pt allows for text widths that differ between renderers.
    expect(await title.evaluate(measureUnusedWidth)).toBeGreaterThanOrEqual(4);
  });
});
