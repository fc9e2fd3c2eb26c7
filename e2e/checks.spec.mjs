import { readFile } from 'node:fs/promises';
import { refreshUntilVisible } from './support/appState.mjs';
import { checkCircles } from './support/builders.mjs';
import { getButton } from './support/controls.mjs';
import { downloadFile } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';
import { dragRow, startRowDrag } from './support/gestures.mjs';

const RED_RED_BLUE = [
  { name: '星屑ランプ' },
  { name: 'さくら堂書房' },
  { name: '山と珈琲', colorLabel: 'blue' },
];
/** In this order, the route crosses the hall three times. */
const SCATTERED_CIRCLES = [
  { name: 'Alder', space_code: 'A-01a' },
  { name: 'Birch', space_code: 'B-04a' },
  { name: 'Cedar', space_code: 'A-01b' },
  { name: 'Maple', space_code: 'B-04b' },
];

async function openMyChecks({ server, openApp }, checks, circles) {
  const event = await server.importEvent({ circles });
  const account = await server.signUp();
  await checkCircles(account, event, checks);
  const page = await openApp({ account, path: `/events/${event.id}/checks` });
  await expect(page.getByTestId('check-row')).toHaveCount(checks.length);
  return { page, account, event };
}

function getDragHandle(page, circleName) {
  return getButton(page, `Drag to reorder ${circleName}`);
}

/** Lists the names of the circles that the server holds as checked, in order. */
async function listSyncedNames(account, event) {
  const { checks } = await account.api.get(`/checks?eventId=${event.id}`);
  return checks.filter((check) => check.checked).map((check) => check.circleName);
}

test('a circle checked in blue appears in My checks under Blue', async ({ server, openApp }) => {
  const event = await server.importEvent();
  const page = await openApp({ account: await server.signUp(), path: `/events/${event.id}/circles` });

  await page.getByRole('button', { name: /星屑ランプ/ }).click();
  await page.getByText('Check', { exact: true }).click();
  await page.getByRole('radio', { name: 'Blue' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'My checks' }).click();

  await expect(page.getByRole('heading')).toHaveText(['My checks', 'Blue']);
  await expect(page.getByTestId('check-row')).toContainText('星屑ランプ');
});

test('the route starts at the check that was dragged to the top', async ({ server, openApp }) => {
  const { page } = await openMyChecks({ server, openApp }, RED_RED_BLUE);

  await dragRow(getDragHandle(page, '山と珈琲'), page.getByTestId('check-row').first());
  await expect(page.getByTestId('check-row')).toContainText(['山と珈琲', '星屑ランプ', 'さくら堂書房']);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('switch', { name: 'Route' }).click();

  await expect(page.getByTestId('map-card')).toContainText('East B-03ab');
});

test('a drag in Route order reaches the server', async ({ server, openApp }) => {
  const { page, account, event } = await openMyChecks({ server, openApp }, RED_RED_BLUE);

  await page.getByRole('radio', { name: 'Route order' }).click();
  await dragRow(getDragHandle(page, 'さくら堂書房'), page.getByTestId('check-row').first());

  await expect
    .poll(() => listSyncedNames(account, event))
    .toEqual(['さくら堂書房', '星屑ランプ', '山と珈琲']);
});

test.describe('after another phone unchecks a circle during a drag', () => {
  async function startInterruptedDrag(fixtures, name, targetName) {
    const checks = SCATTERED_CIRCLES.map((circle) => ({ name: circle.name }));
    const { page, account, event } = await openMyChecks(fixtures, checks, SCATTERED_CIRCLES);
    const dropRow = await startRowDrag(getDragHandle(page, name), getDragHandle(page, targetName));
    await checkCircles(account, event, [{ name: 'Birch', checked: false }]);
    await refreshUntilVisible(page.getByRole('group', { name: 'Visited: 0 / 3' }));
    return { page, account, event, dropRow };
  }

  for (const [name, expectedNames] of [
    ['Cedar', ['Cedar', 'Alder', 'Maple']],
    ['Maple', ['Maple', 'Alder', 'Cedar']],
  ]) {
    test(`the drop moves ${name}`, async ({ server, openApp }) => {
      const { account, event, dropRow } = await startInterruptedDrag({ server, openApp }, name, 'Alder');

      await dropRow();

      await expect.poll(() => listSyncedNames(account, event)).toEqual(expectedNames);
    });
  }

  test('a drop that moves nothing shows the current rows', async ({ server, openApp }) => {
    const { page, dropRow } = await startInterruptedDrag({ server, openApp }, 'Cedar', 'Cedar');

    await dropRow();

    await expect(page.getByTestId('check-row')).toHaveText([/Alder/, /Cedar/, /Maple/]);
  });
});

test('the first row returns below its heading when it is dropped above it', async ({ server, openApp }) => {
  const { page } = await openMyChecks({ server, openApp }, RED_RED_BLUE);
  const firstRow = page.getByTestId('check-row').first();
  const initialBox = await firstRow.boundingBox();

  await dragRow(getDragHandle(page, '星屑ランプ'), page.getByRole('heading', { name: 'Red' }));

  await expect.poll(() => firstRow.boundingBox()).toEqual(initialBox);
});

test('Move up stays in position when the notice of a move appears', async ({ server, openApp }) => {
  const { page } = await openMyChecks({ server, openApp }, RED_RED_BLUE);
  await getDragHandle(page, '山と珈琲').click();
  const moveUpButton = getButton(page, 'Move up');
  // A trial click waits until the sheet has finished sliding in.
  await moveUpButton.click({ trial: true });
  const initialBox = await moveUpButton.boundingBox();

  await moveUpButton.click();

  await expect(page.getByRole('dialog').getByText('Order changed')).toBeVisible();
  await expect.poll(() => moveUpButton.boundingBox()).toEqual(initialBox);
});

test('Undo restores the order from before Shorten my route', async ({ server, openApp }) => {
  const checks = SCATTERED_CIRCLES.map(({ name }) => ({ name }));
  const { page, account, event } = await openMyChecks({ server, openApp }, checks, SCATTERED_CIRCLES);

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Shorten my route' }).click();
  await page.getByRole('button', { name: 'Reorder 4 stops' }).click();
  await expect(page.getByText(/^\d+% shorter$/)).toBeVisible();
  await expect.poll(() => listSyncedNames(account, event)).not.toEqual(['Alder', 'Birch', 'Cedar', 'Maple']);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => listSyncedNames(account, event)).toEqual(['Alder', 'Birch', 'Cedar', 'Maple']);
});

test('markup in a memo is text in the shared document', async ({ server, openApp }) => {
  const memo = '</td><img src="x"> & <b>bold</b>';
  const { page } = await openMyChecks({ server, openApp }, [{ name: '星屑ランプ', memo }]);

  await page.getByRole('button', { name: 'More' }).click();
  const path = await downloadFile(page.getByRole('button', { name: 'Share PDF' }));
  const documentPage = await page.context().newPage();
  await documentPage.setContent(await readFile(path, 'utf8'));

  await expect(documentPage.locator('.memo')).toHaveText(memo);
});
