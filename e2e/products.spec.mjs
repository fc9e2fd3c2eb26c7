import { returnToForeground } from './support/appState.mjs';
import { OPEN_APPLICATIONS } from './support/builders.mjs';
import { getButton, getField, getVisibleText } from './support/controls.mjs';
import { createImageFile, pickFiles, SAMPLE_VIDEO_PATH } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';
import { dragRow, measureStableBox, startRowDrag } from './support/gestures.mjs';
import {
  createArtwork,
  createRepresentative,
  createSubmittedApplication,
  publishApplication,
  saveProducts,
} from './support/representative.mjs';

/** Creates a circle that is in the catalog on both days. */
async function createPublishedCircle(server) {
  const account = await createRepresentative(server);
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });
  const application = await createSubmittedApplication(account, event, { days: [1, 2] });
  const [firstDay] = await publishApplication(server, application);
  return {
    account,
    firstDay,
    listPath: `/participations/${firstDay.id}/products`,
    catalogPath: `/events/${event.id}/circles/${application.circleId}`,
  };
}

async function openNewArtwork({ server, openApp }) {
  const account = await createRepresentative(server);
  const page = await openApp({ account, path: '/my-circle/artworks' });
  await getButton(page, 'Add artwork').click();
  await getField(page, 'Title').fill('星図ノート');
  return { account, page };
}

async function fetchTitles(account, listPath) {
  const { products } = await account.api.get(listPath);
  return products.map(({ title }) => title);
}

test('an artwork is saved with its images in the chosen order', async ({ server, openApp }) => {
  const { account, page } = await openNewArtwork({ server, openApp });
  const imageResponses = [];
  page.on('response', (response) => {
    if (response.url().includes('purpose=artwork')) imageResponses.push(response.json());
  });

  await pickFiles(getButton(page, 'Add images'), [
    await createImageFile(),
    await createImageFile({ motifName: 'owl' }),
  ]);
  await getButton(page, 'Image 2 of 2').click();
  await getButton(page, 'Use as cover').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, '星図ノート, 2 images')).toBeVisible();
  const [lantern, owl] = await Promise.all(imageResponses);
  expect((await account.api.get('/me/artworks')).artworks).toMatchObject([
    { imageUrls: [owl.url, lantern.url] },
  ]);
});

test('an artwork is saved with its video', async ({ server, openApp }) => {
  const { account, page } = await openNewArtwork({ server, openApp });
  await pickFiles(getButton(page, 'Add images'), await createImageFile());
  await expect(getButton(page, /Image 1 of 1/)).toBeVisible();

  await pickFiles(getButton(page, 'Add a video'), SAMPLE_VIDEO_PATH);
  await expect(page.getByText('Video added')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getButton(page, '星図ノート, 1 image, Video sample')).toBeVisible();
  expect((await account.api.get('/me/artworks')).artworks).toMatchObject([
    { videoUrl: expect.stringMatching(/\.mp4$/) },
  ]);
});

test.describe('a deleted artwork', () => {
  test.beforeEach(async ({ server, openApp }) => {
    const { account, firstDay } = await createPublishedCircle(server);
    const artwork = await createArtwork(account, '星図ノート');
    await saveProducts(account, firstDay, [{ title: '新刊', artworkId: artwork.id }]);
    const page = await openApp({ account, path: '/my-circle' });
    await getButton(page, /1 product/).click();
    await expect(getButton(page, '新刊 ¥500 Sample')).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, /^Artworks/).click();
    await getButton(page, '星図ノート, 1 image').click();
    await getButton(page, 'Delete artwork').click();
    await getButton(page, 'Delete').click();
  });

  test('is removed from the grid', async ({ page }) => {
    await expect(page.getByText('No artworks yet')).toBeVisible();
  });

  test('is no longer the sample of its product', async ({ page }) => {
    await page.getByText('No artworks yet').waitFor();

    await getButton(page, 'Back').click();
    await getButton(page, /1 product/).click();

    await expect(getButton(page, '新刊 ¥500')).toBeVisible();
  });
});

test('one tap on "Sold out" reaches another phone live', async ({
  server,
  openApp,
  openAppOnSecondPhone,
}) => {
  const { account, firstDay, listPath, catalogPath } = await createPublishedCircle(server);
  await saveProducts(account, firstDay, [{ title: '新刊' }]);
  const attendeePage = await openAppOnSecondPhone({ path: catalogPath });
  await expect(getButton(attendeePage, '新刊 ¥500')).toBeVisible();
  const page = await openApp({ account, path: listPath });

  await page.getByRole('switch', { name: 'Sold out: 新刊' }).click();

  await expect(getVisibleText(attendeePage, 'Sold out')).toBeVisible();
});

test('dragging a product to the top saves the order', async ({ server, openApp }) => {
  const { account, firstDay, listPath } = await createPublishedCircle(server);
  await saveProducts(account, firstDay, [{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
  const page = await openApp({ account, path: listPath });

  await dragRow(getButton(page, 'Move C'), getButton(page, 'Move A'));

  await expect.poll(() => fetchTitles(account, listPath)).toEqual(['C', 'A', 'B']);
});

test('a drop moves the dragged product after another phone deletes one', async ({ server, openApp }) => {
  const { account, firstDay, listPath } = await createPublishedCircle(server);
  const titles = ['A', 'B', 'C'].map((title) => ({ title }));
  const { products } = await saveProducts(account, firstDay, titles);
  const page = await openApp({ account, path: listPath });
  const dropRow = await startRowDrag(getButton(page, 'Move C'), getButton(page, 'Move A'));
  const remainingProducts = [products[0], products[2]].map(({ id, title }) => ({ id, title }));
  await saveProducts(account, firstDay, remainingProducts);
  const refresh = page.waitForEvent('requestfinished', (request) => request.url().endsWith(listPath));
  await page.evaluate(returnToForeground);
  await refresh;
  await measureStableBox(getButton(page, 'Move C'));

  await dropRow();

  await expect.poll(() => fetchTitles(account, listPath)).toEqual(['C', 'A']);
});

test('a product copied from another day is not sold out', async ({ server, openApp }) => {
  const { account, firstDay, listPath } = await createPublishedCircle(server);
  await saveProducts(account, firstDay, [{ title: '新刊', soldOut: true }]);
  const page = await openApp({ account, path: listPath });
  await page.getByRole('radio', { name: 'Day 2' }).click();

  await getButton(page, 'Copy from another list').click();
  await getButton(page, /1 product/).click();

  await expect(page.getByRole('switch', { name: 'Sold out: 新刊', checked: false })).toBeVisible();
});
