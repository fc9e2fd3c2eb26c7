import { resolveRepositoryPath } from '../../dev/support/paths.mjs';
import { DEFAULT_CIRCLES } from '../support/builders.mjs';
import { getCount, getTopDialog, previewImport, submitDialog } from '../support/console.mjs';
import { expect, test } from '../support/consoleCircleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createCsvFile } from '../support/files.mjs';

const FIRST_TWO_CIRCLES = ['name,day,space_code', '星屑ランプ,1,A-01a', 'さくら堂書房,1,A-06b'];
const SAKURA_IN_SHIFT_JIS = Buffer.from('82b382ad82e7', 'hex');
/** `DEFAULT_CIRCLES` under Japanese headers, and 𠮷田文庫 on day 2 at Ｂ－０１ａ. */
const WORKBOOK_PATH = resolveRepositoryPath('e2e/console/circleList.xlsx');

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

test.describe('a renamed circle of two days', () => {
  async function previewRename(page, fileRows) {
    await previewImport(page, 'Import circle list', createCsvFile(['name,day,space_code', ...fileRows]));
    await page.getByRole('checkbox', { name: 'Same circle' }).first().check();
  }

  test.beforeEach(async ({ server }) => {
    await server.importEvent({ circles: [{ name: '山と珈琲', day: '1, 2', space_code: 'B-03ab' }] });
  });

  test('needs one confirmation if the file lists its days together', async ({ page }) => {
    await previewRename(page, ['山と紅茶,"1, 2",B-03ab']);

    await expect(page.getByRole('row', { name: '山と紅茶 Day 2' })).toContainText('Kept with its other day');
  });

  test('needs a confirmation for each day if the file splits it', async ({ page }) => {
    await previewRename(page, ['山と紅茶,1,B-03ab', '海と紅茶,2,B-03ab']);

    await expect(getCount(page, 'Withdrawn')).toHaveText('1');
    await expect(page.getByRole('row', { name: '海と紅茶 Day 2' }).getByRole('checkbox')).not.toBeChecked();
  });
});

test('a Shift_JIS file is read after switching the encoding', async ({ page }) => {
  const buffer = Buffer.concat([Buffer.from('name\r\n'), SAKURA_IN_SHIFT_JIS]);
  await previewImport(page, 'Import circle list', { name: 'circles.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByLabel('Text encoding').selectOption('Shift_JIS');

  await expect(getTopDialog(page).getByText('さくら', { exact: true })).toBeVisible();
});
