import { openCircleEditor, submitDialog } from '../support/console.mjs';
import { expect, fetchPublicDetail, test } from '../support/consoleCircleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createImageFile, pickFiles } from '../support/files.mjs';

test('a cut of the wrong size is refused with the required size', async ({ page }) => {
  await openCircleEditor(page, 'Cut');

  await pickFiles(getButton(page, 'Choose image'), await createImageFile({ width: 636 }));

  await expect(page.getByRole('alert')).toContainText(/635.+903/);
});

test('a saved cut reaches the catalog', async ({ server, page, event }) => {
  await openCircleEditor(page, 'Cut');
  await pickFiles(getButton(page, 'Choose image'), await createImageFile());
  const cutUrl = await page.getByRole('img', { name: 'Cut' }).getAttribute('src');

  await submitDialog(page, 'Save');

  const { participations } = await server.api.get(`/events/${event.id}/catalog`);
  expect(participations).toContainEqual({ ...event.findParticipation('星屑ランプ'), cutUrl });
});

test('a saved profile is public', async ({ server, page, event }) => {
  await openCircleEditor(page, 'Profile');
  await page.getByLabel('Profile text').fill('夜の街を描いています。');
  await page.getByLabel('Links').fill('https://example.com/lamp\n');

  await submitDialog(page, 'Save');

  expect(await fetchPublicDetail(server, event)).toMatchObject({
    bio: '夜の街を描いています。',
    links: ['https://example.com/lamp'],
  });
});

test('an edited product keeps its ID', async ({ server, page, event }) => {
  await openCircleEditor(page, 'Products');
  await getButton(page, 'Add product').click();
  await page.getByLabel('Title').fill('夜灯り画集');
  await page.getByLabel('Price').fill('1,200');
  await submitDialog(page, 'Save');
  const [{ id }] = (await fetchPublicDetail(server, event)).products;

  await openCircleEditor(page, 'Products');
  await page.getByLabel('Sold out').check();
  await submitDialog(page, 'Save');

  expect((await fetchPublicDetail(server, event)).products).toMatchObject([
    { id, title: '夜灯り画集', priceYen: 1200, soldOut: true },
  ]);
});

test('the upload of a removed product does not reach the next product', async ({ server, page, event }) => {
  await openCircleEditor(page, 'Products');
  await getButton(page, 'Add product').click();
  await getButton(page, 'Add product').click();
  await page.getByLabel('Title').last().fill('月のしおり');
  await page.getByLabel('Price').last().fill('300');
  await page.route('**/media?*', () => {});
  await pickFiles(getButton(page, 'Choose image').first(), await createImageFile());
  const abortedUpload = page.waitForEvent('requestfailed');

  await getButton(page, 'Remove product').first().click();
  await abortedUpload;
  await submitDialog(page, 'Save');

  expect((await fetchPublicDetail(server, event)).products).toMatchObject([
    { title: '月のしおり', imageUrl: null },
  ]);
});

test('the upload of a cancelled dialog does not block another save', async ({ server, page, event }) => {
  await page.route('**/media?*', () => {});
  await openCircleEditor(page, 'Cut');
  await pickFiles(getButton(page, 'Choose image'), await createImageFile());
  await submitDialog(page, 'Cancel');
  await openCircleEditor(page, 'Profile');
  await page.getByLabel('Profile text').fill('夜の街を描いています。');

  await submitDialog(page, 'Save');

  expect((await fetchPublicDetail(server, event)).bio).toBe('夜の街を描いています。');
});
