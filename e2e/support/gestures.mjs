import { expect } from '@playwright/test';

const GESTURE_STEP_COUNT = 12;
const PINCH_START_OFFSET = 30;

/** Resolves to the center and width of `locator` once it has stopped moving. */
export async function measureStableBox(locator) {
  let box;
  async function isUnchanged() {
    const previousBox = box;
    box = await locator.boundingBox();
    return JSON.stringify(box) === JSON.stringify(previousBox);
  }
  await expect.poll(isUnchanged, { intervals: [300] }).toBe(true);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2, width: box.width };
}

/** Moves one finger along each `[start, end]` of `paths`, and resolves to a function that lifts the fingers. */
export async function dragTouchPoints(page, paths) {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= GESTURE_STEP_COUNT; stepIndex += 1) {
    const progress = stepIndex / GESTURE_STEP_COUNT;
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Spreads two fingers vertically until each is `endOffset` from `center`. Resolves as `dragTouchPoints` does. */
export function startPinch(page, center, endOffset) {
  const getPoint = (offsetY) => ({ x: center.x, y: center.y + offsetY });
  return dragTouchPoints(page, [
    [getPoint(-PINCH_START_OFFSET), getPoint(-endOffset)],
    [getPoint(PINCH_START_OFFSET), getPoint(endOffset)],
  ]);
}

/** Holds the drag `handle` of a list row and moves it to the top edge of `target`. Resolves to a function that drops it. */
export async function startRowDrag(handle, target) {
  const { mouse } = handle.page();
  const row = handle.locator('..');
  await handle.hover();
  const initialBox = await row.boundingBox();
  const targetBox = await target.boundingBox();

  await mouse.down();
  // The row grows once the drag has started.
  await expect.poll(async () => (await row.boundingBox()).width).toBeGreaterThan(initialBox.width);
  const { x } = await measureStableBox(handle);
  await mouse.move(x, targetBox.y, { steps: 30 });
  return () => mouse.up();
}

export async function dragRow(handle, target) {
  const dropRow = await startRowDrag(handle, target);
  await dropRow();
}
