import { expect } from '@playwright/test';

const GESTURE_STEP_COUNT = 12;

/** Resolves to the center and width of `locator` once the map's camera has stopped moving it. */
export async function measureAtRest(locator) {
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
export async function dragFingers(page, paths) {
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

/** Searches on the Map tab and jumps to the first result. */
export async function jumpToResult(page, query) {
  const searchBox = page.getByTestId('map-viewport').getByRole('searchbox');
  await searchBox.fill(query);
  await searchBox.press('Enter');
  await expect(page.getByTestId('map-selection')).toBeVisible();
}
