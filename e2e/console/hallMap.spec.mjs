import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

/** One column of 20 spaces, so that the map's height limits the scale. */
const TALL_HALL = {
  layout: Array.from({ length: 20 }, (_, index) => ({
    hall: 'East',
    block: 'A',
    number: index + 1,
    x: 0,
    y: index * 90,
    w: 45,
    h: 90,
  })),
};

function measureHall(page) {
  return page.getByRole('application').locator('g[transform]').boundingBox();
}

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ server, openConsole }) => {
  const { event, organizer } = await createOrganizedEvent(server, {
    hall: TALL_HALL,
    circles: [{ name: '星屑ランプ' }],
  });
  await openConsole({ account: organizer, path: `/events/${event.id}/layout` });
});

test('the fitted hall ends above the zoom buttons', async ({ page }) => {
  const hall = await measureHall(page);

  const button = await getButton(page, 'Zoom in').boundingBox();

  expect(hall.y + hall.height).toBeLessThan(button.y);
});

test('a resize keeps the user’s zoom', async ({ page }) => {
  const fittedHall = await measureHall(page);
  await getButton(page, 'Zoom in').click();

  await page.setViewportSize({ width: 400, height: 640 });
  await getButton(page, 'Zoom in').click();

  expect((await measureHall(page)).height / fittedHall.height).toBeCloseTo(2.25, 1);
});

test('a new landmark starts above the zoom buttons', async ({ page }) => {
  await getButton(page, 'Add landmark').click();
  const dialog = page.getByRole('dialog');

  const landmark = await dialog.getByRole('application').locator('rect').boundingBox();
  const button = await getButton(dialog, 'Zoom in').boundingBox();

  expect(landmark.y + landmark.height).toBeLessThan(button.y);
});
