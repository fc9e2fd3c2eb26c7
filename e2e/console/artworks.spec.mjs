import { confirmAction, getTopDialog, openCircleEditor, submitDialog } from '../support/console.mjs';
import { expect, fetchPublicDetail, test } from '../support/consoleCircleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createImageFile, pickFiles } from '../support/files.mjs';

test.describe('an artwork without images', () => {
  test.beforeEach(async ({ page }) => {
    await openCircleEditor(page, 'Artworks');
    await getButton(page, 'Add artwork').click();
    await page.getByLabel('Title').fill('星図ノート');
  });

  test('is refused at the first image field', async ({ page }) => {
    await getButton(page, 'Save').click();

    await expect(page.getByRole('group', { name: 'Image 1' }).getByRole('alert')).toHaveText(
      'Add at least one image.',
    );
  });

  test('is not refused while its first image is uploading', async ({ page }) => {
    await page.route('**/media?*', () => {});
    await pickFiles(getButton(page, 'Choose image'), await createImageFile());

    await getButton(page, 'Save').click();

    await expect(page.getByText('An image is still uploading.')).toBeVisible();
  });

  test('loses its error when the second field gets an image', async ({ page }) => {
    await pickFiles(getButton(page, 'Choose image'), await createImageFile());
    await getButton(page, 'Remove image').click();
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toBeVisible();

    await pickFiles(getButton(page, 'Choose image').last(), await createImageFile());

    await expect(page.getByRole('alert')).toBeHidden();
  });
});

test.describe('an added artwork', () => {
  test.beforeEach(async ({ page }) => {
    await openCircleEditor(page, 'Artworks');
    await getButton(page, 'Add artwork').click();
    await page.getByLabel('Title').fill('星図ノート');
    await pickFiles(getButton(page, 'Choose image'), await createImageFile());
    await expect(page.getByRole('img', { name: 'Image 1' })).toBeVisible();
    await submitDialog(page, 'Save');
  });

  test('is public', async ({ server, event }) => {
    expect((await fetchPublicDetail(server, event)).artworks).toMatchObject([
      { title: '星図ノート', imageUrls: [expect.stringMatching(/^\/media\//)] },
    ]);
  });

  test('is confirmed by a toast above the open dialog', async ({ page }) => {
    await expect(getTopDialog(page).getByText('Saved')).toBeVisible();
  });

  test('can be deleted', async ({ server, page, event }) => {
    await confirmAction(getTopDialog(page), 'Delete');

    expect((await fetchPublicDetail(server, event)).artworks).toEqual([]);
  });
});

test('an artwork image finishes uploading after the previous image is removed', async ({ page }) => {
  await openCircleEditor(page, 'Artworks');
  await getButton(page, 'Add artwork').click();
  await pickFiles(getButton(page, 'Choose image'), await createImageFile());
  await expect(page.getByRole('img', { name: 'Image 1' })).toBeVisible();
  const pendingUpload = new Promise((resolve) => page.route('**/media?*', resolve));
  await pickFiles(getButton(page, 'Choose image').last(), await createImageFile());

  await getButton(page, 'Remove image').click();
  await (await pendingUpload).continue();

  await expect(page.getByRole('img', { name: 'Image 2' })).toBeVisible();
});
