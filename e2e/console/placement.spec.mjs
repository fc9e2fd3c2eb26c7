import { createHall } from '../../dev/seed/layouts.mjs';
import { DEFAULT_CIRCLES } from '../support/builders.mjs';
import { clickSpace, dropNextResponse, previewImport, submitDialog } from '../support/console.mjs';
import { expect, test as base } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createCsvFile } from '../support/files.mjs';
import { measureStableBox } from '../support/gestures.mjs';
import { createAcceptedApplication, createOrganizedEvent } from '../support/organizer.mjs';

// The hall has tables. 星屑ランプ holds A-01a, and 月夜工房 needs a double space.
const test = base.extend({
  fetchSpaceCodes: [
    async ({ server, openConsole }, provide) => {
      const hall = createHall({ hall: 'East', blocks: ['A'], rowCount: 2 });
      const { event, organizer } = await createOrganizedEvent(server, {
        hall,
        circles: DEFAULT_CIRCLES.slice(0, 1),
      });
      await createAcceptedApplication(
        server,
        { event, organizer },
        { name: '月夜工房', spaceType: 'double' },
      );
      await openConsole({ account: organizer, path: `/events/${event.id}/placement` });
      await provide(async () => {
        const { placements } = await organizer.api.get(`/admin/events/${event.id}/placements?day=1`);
        return Object.fromEntries(placements.map(({ circleName, spaceCode }) => [circleName, spaceCode]));
      });
    },
    { auto: true },
  ],
});

async function assignByKeyboard(page, spaceCode) {
  await page.getByRole('button', { name: '月夜工房' }).press('Enter');
  await expect(page.getByLabel('Space code')).toBeFocused();
  await page.keyboard.type(spaceCode);
  await page.keyboard.press('Enter');
}

test('a circle is placed with the keyboard alone', async ({ page, fetchSpaceCodes }) => {
  await assignByKeyboard(page, 'A3ab');

  await expect.poll(fetchSpaceCodes).toMatchObject({ 月夜工房: 'East A-03ab' });
});

test('an unchanged space code cannot be assigned', async ({ page }) => {
  await expect(page.getByRole('button', { name: '月夜工房' })).toBeVisible();

  await clickSpace(page, '01a');

  await expect(page.getByLabel('Space code')).toHaveValue('East A-01a');
  await expect(getButton(page, 'Assign')).toBeDisabled();
});

test('Undo reverts an assignment', async ({ page, fetchSpaceCodes }) => {
  await assignByKeyboard(page, 'A3ab');

  await getButton(page, 'Undo').click();

  await expect.poll(fetchSpaceCodes).toMatchObject({ 月夜工房: null });
});

test('Undo does not cover Sign out', async ({ page }) => {
  await assignByKeyboard(page, 'A3ab');

  const undo = await measureStableBox(getButton(page, 'Undo'));
  const signOut = await getButton(page, 'Sign out').boundingBox();

  expect(undo.y).toBeLessThan(signOut.y - signOut.height);
});

test('a circle that is selected while another is saved stays selected', async ({ page }) => {
  const pendingAssignment = new Promise((resolve) => page.route('**/placements/*', resolve));
  await assignByKeyboard(page, 'A3ab');
  await clickSpace(page, '01a');

  await (await pendingAssignment).continue();

  await expect(page.getByText('月夜工房 is at East A-03ab')).toBeVisible();
  await expect(page.getByLabel('Space code')).toHaveValue('East A-01a');
});

test('a second circle is assigned while the first is saved', async ({ page, fetchSpaceCodes }) => {
  await page.route('**/placements/2', () => {});
  await assignByKeyboard(page, 'A3ab');
  await clickSpace(page, '01a');

  await page.getByLabel('Space code').fill('A4b');
  await getButton(page, 'Assign').click();

  await expect.poll(fetchSpaceCodes).toEqual({ 星屑ランプ: 'East A-04b', 月夜工房: null });
});

test('an assignment whose response is lost appears in the list', async ({ page }) => {
  await dropNextResponse(page, '**/placements/*');

  await assignByKeyboard(page, 'A3ab');

  await expect(page.getByText('Every circle has a space')).toBeVisible();
});

test('a double space does not fit on a table with an occupied side', async ({ page }) => {
  await page.getByRole('button', { name: '月夜工房' }).click();

  await clickSpace(page, '01b');

  await expect(page.getByText('This circle needs 2 free spaces in a row.')).toBeVisible();
});

test('a circle selected on the map moves after confirmation', async ({ page, fetchSpaceCodes }) => {
  await expect(page.getByRole('button', { name: '月夜工房' })).toBeVisible();
  await clickSpace(page, '01a');
  await clickSpace(page, '04b');

  await submitDialog(page, 'Move');

  await expect.poll(fetchSpaceCodes).toMatchObject({ 星屑ランプ: 'East A-04b' });
});

test('the search finds a double space by its second side', async ({ page }) => {
  await assignByKeyboard(page, 'A3ab');
  await page.getByRole('radio', { name: 'All (2)' }).check();

  await page.getByRole('searchbox').fill('A-03b');

  await expect(page.getByRole('list', { name: 'Circles' }).getByRole('button')).toHaveText([/月夜工房/]);
});

test('automatic placement gives a double space the first whole table', async ({ page, fetchSpaceCodes }) => {
  await getButton(page, 'Place automatically').click();

  await submitDialog(page, 'Place circles');

  expect(await fetchSpaceCodes()).toEqual({ 星屑ランプ: 'East A-01a', 月夜工房: 'East A-02ab' });
});

test('an automatic placement whose response is lost appears in the list', async ({ page }) => {
  await getButton(page, 'Place automatically').click();
  await dropNextResponse(page, '**/auto-assign?expectedPlanDigest=*');
  await getButton(page, 'Place circles').click();
  await expect(page.getByRole('alert')).toContainText('Meguri could not be reached');

  await submitDialog(page, 'Cancel');

  await expect(page.getByText('Every circle has a space')).toBeVisible();
});

test('a change after the preview is shown as a new preview, which can be applied', async ({
  server,
  page,
  fetchSpaceCodes,
}) => {
  const dialog = page.getByRole('dialog');
  await getButton(page, 'Place automatically').click();
  await expect(dialog.getByText('East A-02ab')).toBeVisible();
  const { api } = await server.createAdministrator();
  await api.put('/admin/events/1/placements/1', { spaceCode: 'A-02a' });

  await getButton(page, 'Place circles').click();

  await expect(dialog.getByText('Something changed after the preview')).toBeVisible();
  await expect(dialog.getByText('East A-01ab')).toBeVisible();
  await submitDialog(page, 'Place circles');
  expect(await fetchSpaceCodes()).toEqual({ 星屑ランプ: 'East A-02a', 月夜工房: 'East A-01ab' });
});

test('a file places the circles that it names', async ({ page, fetchSpaceCodes }) => {
  await previewImport(page, 'Import file', createCsvFile(['サークル名,スペース', '月夜工房,Ａ－０４']));

  await submitDialog(page, 'Import');

  expect(await fetchSpaceCodes()).toEqual({ 星屑ランプ: 'East A-01a', 月夜工房: 'East A-04ab' });
});

test('an import resets the space code of the selected circle', async ({ page }) => {
  await page.getByRole('button', { name: '月夜工房' }).click();
  await previewImport(page, 'Import file', createCsvFile(['name,space_code', '月夜工房,A-04']));

  await submitDialog(page, 'Import');

  await expect(page.getByLabel('Space code')).toHaveValue('East A-04ab');
});

test('the map shows the block of each space when it zooms to a circle', async ({ page }) => {
  await page.getByRole('radio', { name: 'All' }).check();

  await page.getByRole('button', { name: '星屑ランプ' }).click();

  await expect(page.getByRole('application').getByText('A-01a')).toBeVisible();
});
