import { readFile } from 'node:fs/promises';
import { refreshUntilVisible } from './support/appState.mjs';
import { createImageFile, SAMPLE_VIDEO_PATH } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';
import { measureStableBox, startPinch } from './support/gestures.mjs';

/** Makes later responses with the circle's details carry `title` as the artwork's title. */
function renameArtwork(page, title) {
  return page.route(/\/circles\/\d+(\?|$)/, async (route) => {
    const response = await route.fetch();
    const detail = await response.json();
    await route.fulfill({ response, json: { ...detail, artworks: [{ ...detail.artworks[0], title }] } });
  });
}

test.beforeEach(async ({ server, openApp }) => {
  const event = await server.importEvent();
  const { circleId } = event.findParticipation('星屑ランプ');
  const { api } = await server.createAdministrator();
  const { buffer } = await createImageFile();
  await api.post(`/admin/circles/${circleId}/artworks`, {
    title: '夜灯り画集',
    description: '',
    imageUrls: [
      await api.uploadMedia(buffer, { purpose: 'artwork' }),
      await api.uploadMedia(buffer, { purpose: 'artwork' }),
    ],
    videoUrl: await api.uploadMedia(await readFile(SAMPLE_VIDEO_PATH), { purpose: 'video' }),
    adult: false,
  });
  const page = await openApp({ path: `/events/${event.id}/circles/${circleId}` });
  await page.getByRole('button', { name: '夜灯り画集' }).click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Sample' }).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('a swipe turns the page of a sample', async ({ page }) => {
  await page.mouse.move(360, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('Page 2 of 2')).toBeVisible();
});

test('a pinch enlarges a sample page', async ({ page }) => {
  const endTouch = await startPinch(page, { x: 195, y: 400 }, 200);
  await endTouch();

  const image = page.getByRole('img', { name: 'Sample' }).first();
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(780);
});

test('a sample page stays enlarged when its artwork is refreshed', async ({ page }) => {
  const image = page.getByRole('img', { name: 'Sample' }).first();
  const endTouch = await startPinch(page, { x: 195, y: 400 }, 200);
  await endTouch();
  await measureStableBox(image);

  await renameArtwork(page, '新装版');
  await refreshUntilVisible(page.getByRole('heading', { name: '新装版' }));

  expect((await measureStableBox(image)).width).toBeGreaterThan(780);
});

test('a video sample plays', async ({ page }) => {
  await page.getByRole('radio', { name: 'Video sample' }).click();

  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});
