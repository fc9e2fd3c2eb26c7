import { resolveRepositoryPath } from '../../dev/support/paths.mjs';
import { DEFAULT_CIRCLES } from '../support/builders.mjs';
import {
  confirmAction,
  dispatchVisibilityChange,
  getCount,
  getTopDialog,
  openCircleEditor,
  previewImport,
  submitDialog,
} from '../support/console.mjs';
import { expect, test as base } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createCsvFile, createImageFile, pickFiles } from '../support/files.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

const FIRST_TWO_CIRCLES = ['name,day,space_code', '星屑ランプ,1,A-01a', 'さくら堂書房,1,A-06b'];
const SAKURA_IN_SHIFT_JIS = Buffer.from('82b382ad82e7', 'hex');
/** `DEFAULT_CIRCLES` under Japanese headers, and 𠮷田文庫 on day 2 at Ｂ－０１ａ. */
const WORKBOOK_PATH = resolveRepositoryPath('e2e/console/circleList.xlsx');

const test = base.extend({
  event: [
    async ({ server, openConsole }, provide) => {
      const { event, organizer } = await createOrganizedEvent(server);
      await openConsole({ account: organizer, path: `/events/${event.id}/circles` });
      await provide(event);
    },
    { auto: true },
  ],
});

function fetchPublicDetail(server, event) {
  return server.api.get(`/circles/${event.findParticipation('星屑ランプ').circleId}?eventId=${event.id}`);
}

test('a circle missing from the list is withdrawn only after confirmation', async ({ page }) => {
  await previewImport(page, 'Import circle list', createCsvFile(FIRST_TWO_CIRCLES));
  await expect(getCount(page, 'Withdrawn')).toHaveText('1');
  await expect(getButton(page, 'Import')).toBeDisabled();

  await page.getByLabel('Withdraw 1 circle').check();
  await submitDialog(page, 'Import');

  await expect(page.getByRole('row', { name: '山と珈琲' })).toContainText('Withdrawn');
});

test('an empty space code clears a placement only after confirmation', async ({ page }) => {
  await previewImport(page, 'Import circle list', createCsvFile([...FIRST_TWO_CIRCLES, '山と珈琲,1,']));
  await expect(page.getByRole('table', { name: 'Circles that lose a space' })).toContainText('山と珈琲');
  await expect(getButton(page, 'Import')).toBeDisabled();

  await page.getByLabel('Take spaces away from 1 circle').check();
  await submitDialog(page, 'Import');

  await expect(page.getByRole('row', { name: '山と珈琲' })).toContainText('No space');
});

test('a confirmation does not cover a circle that was added after the preview', async ({
  server,
  page,
  event,
}) => {
  await previewImport(page, 'Import circle list', createCsvFile(FIRST_TWO_CIRCLES));
  await page.getByLabel('Withdraw 1 circle').check();
  await server.importEvent({ circles: [...DEFAULT_CIRCLES, { name: '海猫通信', space_code: 'B-01a' }] });

  await getButton(page, 'Import').click();

  await expect(page.getByLabel('Withdraw 2 circles')).not.toBeChecked();
  expect((await server.api.get(`/events/${event.id}`)).circleCount).toBe(4);
});

test('an XLSX file is imported', async ({ page }) => {
  await previewImport(page, 'Import circle list', WORKBOOK_PATH);

  await submitDialog(page, 'Import');

  await expect(page.getByRole('row', { name: '𠮷田文庫 Day 2 East B-01a' })).toBeVisible();
});

test('the preview of an XLSX file does not ask for a text encoding', async ({ page }) => {
  await previewImport(page, 'Import circle list', WORKBOOK_PATH);

  await expect(page.getByRole('status').filter({ hasText: '𠮷田文庫' })).not.toContainText('encoding');
});

test('a confirmed rename keeps the circle’s ID', async ({ server, page, event }) => {
  await previewImport(page, 'Import circle list', createCsvFile([...FIRST_TWO_CIRCLES, '山と紅茶,1,B-03ab']));

  await page.getByRole('checkbox', { name: 'Same circle' }).check();
  await expect(getCount(page, 'Withdrawn')).toHaveText('0');
  await submitDialog(page, 'Import');

  const circle = await server.api.get(`/circles/${event.findParticipation('山と珈琲').circleId}`);
  expect(circle.name).toBe('山と紅茶');
});

test('a Shift_JIS file is read after switching the encoding', async ({ page }) => {
  const buffer = Buffer.concat([Buffer.from('name\r\n'), SAKURA_IN_SHIFT_JIS]);
  await previewImport(page, 'Import circle list', { name: 'circles.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByLabel('Text encoding').selectOption('Shift_JIS');

  await expect(getTopDialog(page).getByText('さくら', { exact: true })).toBeVisible();
});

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

test('clearing the search lists every circle again', async ({ page }) => {
  await page.getByRole('searchbox').fill('星屑');
  await expect(page.getByText('1–1 of 1')).toBeVisible();

  await getButton(page, 'Clear search').click();

  await expect(page.getByText('1–3 of 3')).toBeVisible();
});

test('clearing a search without results shows the loading state, not an empty event', async ({
  page,
  event,
  openConsole,
}) => {
  await openConsole({ path: `/events/${event.id}/circles?query=none` });
  await expect(page.getByText('No results for “none”')).toBeVisible();
  await page.route('**/participations?*', () => {});

  await getButton(page, 'Clear filters').click();

  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText('No circles yet')).toBeHidden();
});

test('an editor keeps its text when a refresh removes its row from the list', async ({ page }) => {
  await openCircleEditor(page, 'Profile');
  await page.getByLabel('Profile text').fill('書きかけ');
  await page.route('**/participations?*', (route) =>
    route.fulfill({ json: { participations: [], totalCount: 0 } }),
  );

  await dispatchVisibilityChange(page);

  await expect(page.getByText('No circles yet')).toBeVisible();
  await expect(page.getByLabel('Profile text')).toHaveValue('書きかけ');
});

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
