import { createHall } from '../dev/seed/layouts.mjs';
import { checkCircles } from './support/builders.mjs';
import { expect, test } from './support/fixtures.mjs';
import { dragTouchPoints, measureStableBox, startPinch } from './support/gestures.mjs';

function measureCheckedSpace(page) {
  return measureStableBox(page.getByTestId('map-checks-red'));
}

test.beforeEach(async ({ server, openApp }) => {
  const event = await server.importEvent({
    hall: createHall({ hall: 'East', blocks: [...'ABCDE'], rowCount: 12 }),
    circles: [{ name: '星屑ランプ', space_code: 'B-09ab' }],
  });
  const account = await server.signUp();
  await checkCircles(account, event, [{ name: '星屑ランプ' }]);
  await openApp({ account, path: `/events/${event.id}/map` });
});

test('a pinch zooms about the fingers', async ({ page }) => {
  const before = await measureCheckedSpace(page);

  const endTouch = await startPinch(page, before, 160);
  const after = await measureCheckedSpace(page);
  await endTouch();

  expect(after.width).toBeGreaterThan(before.width * 2);
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(12);
});

test('a double tap zooms about the finger', async ({ page }) => {
  const before = await measureCheckedSpace(page);

  await page.mouse.dblclick(before.x, before.y);

  await expect
    .poll(() => measureCheckedSpace(page))
    .toEqual({
      x: expect.closeTo(before.x, 0),
      y: expect.closeTo(before.y, 0),
      width: expect.closeTo(before.width * 2.5, 0),
    });
});

test('a pan cannot move the hall off the screen', async ({ page }) => {
  await measureCheckedSpace(page);

  const endTouch = await dragTouchPoints(page, [
    [
      { x: 385, y: 400 },
      { x: 5, y: 400 },
    ],
  ]);
  await endTouch();
  await expect(page.getByTestId('map-checks-red')).not.toBeInViewport();

  const lastBlockLabel = page.getByTestId('map-level-table').getByText('E', { exact: true }).first();
  await measureStableBox(lastBlockLabel);
  await expect(lastBlockLabel).toBeInViewport();
});

test('zooming in on a table shows the name of its circle', async ({ page }) => {
  const { x, y } = await measureCheckedSpace(page);

  await page.mouse.dblclick(x, y);
  await measureCheckedSpace(page);
  await page.mouse.dblclick(x, y);

  await expect(page.getByText('星屑ランプ')).toBeInViewport();
});

test('the fit button restores the opening view', async ({ page }) => {
  const before = await measureCheckedSpace(page);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(() => measureCheckedSpace(page)).not.toEqual(before);

  await page.getByRole('button', { name: 'Show the whole hall' }).click();

  await expect.poll(() => measureCheckedSpace(page)).toEqual(before);
});
