import { readFile } from 'node:fs/promises';
import { decideApplication } from '../../dev/support/applicationSteps.mjs';
import { confirmAction, getTopDialog } from '../support/console.mjs';
import { expect, test as base } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { eraseAccount } from '../support/erasure.mjs';
import { downloadFile } from '../support/files.mjs';
import {
  createOrganizedEvent,
  createPaidApplication,
  createUnpaidApplication,
} from '../support/organizer.mjs';
import { createRepresentative, createSubmittedApplication } from '../support/representative.mjs';

const test = base.extend({
  scenario: [
    async ({ server, openConsole }, provide) => {
      const { event, organizer } = await createOrganizedEvent(server);
      const application = await createPaidApplication(server, { event, organizer }, { name: 'ツキヨ工房' });
      await createPaidApplication(server, { event, organizer }, { name: '海猫通信' });
      await createUnpaidApplication(server, event, { name: '雨宿り文庫' });
      await openConsole({ account: organizer, path: `/events/${event.id}/applications` });
      await provide({ event, application });
    },
    { auto: true },
  ],
});

test('the export has only the applications that the search found', async ({ page }) => {
  await page.getByRole('searchbox').fill('海猫');
  await expect(page.getByText('1–1 of 1')).toBeVisible();

  const path = await downloadFile(getButton(page, 'Export CSV'));

  const csv = await readFile(path, 'utf8');
  expect(csv).toMatch(/^\uFEFF.*海猫通信/s);
  expect(csv).not.toContain('雨宿り文庫');
});

test('a refused export shows the server’s message', async ({ page }) => {
  await page.route('**/applications/export*', (route) =>
    route.fulfill({ status: 503, json: { code: 'unavailable', message: 'Meguri is busy.' } }),
  );

  await getButton(page, 'Export CSV').click();

  await expect(page.getByText('Meguri is busy.')).toBeVisible();
});

test('accepting all paid applications leaves the unpaid one unchanged', async ({ page }) => {
  await page.getByRole('checkbox', { name: '海猫通信' }).check();
  await getButton(page, 'Select all paid, on every page').click();
  await expect(page.getByText('2 selected')).toBeVisible();

  await confirmAction(page.getByRole('main'), 'Accept');

  await expect(page.getByRole('row', { name: 'Accepted' })).toHaveCount(2);
  await expect(page.getByRole('row', { name: '雨宿り文庫' })).toContainText('Unpaid');
});

test('an application that another organizer decided leaves the selection, even if it is not listed', async ({
  server,
  page,
  scenario,
}) => {
  await page.getByRole('checkbox', { name: 'Select the paid applications' }).check();
  await expect(page.getByText('2 selected')).toBeVisible();
  await decideApplication((await server.createAdministrator()).api, scenario.application, 'accept');

  await page.getByRole('searchbox').fill('海猫');

  await expect(page.getByText('1 selected')).toBeVisible();
});

test('a decision is recorded with its organizer', async ({ page }) => {
  await getButton(page, '海猫通信').click();

  await confirmAction(getTopDialog(page), 'Reject');

  await expect(getTopDialog(page).getByRole('listitem').last()).toContainText('RejectedFair Office');
});

test('the confirmation of a decision names an erased account “Deleted account”', async ({
  server,
  page,
  scenario: { event },
}) => {
  const { api } = await server.createAdministrator();
  await api.patch(`/admin/events/${event.id}`, { singleFeeYen: 0 });
  const account = await createRepresentative(server);
  await createSubmittedApplication(account, event);
  await eraseAccount(api, account);
  await page.reload();

  await page.getByRole('checkbox', { name: 'Deleted account' }).check();
  await getButton(page, 'Reject').click();

  await expect(page.getByRole('dialog', { name: 'Reject Deleted account?' })).toBeVisible();
});

test('Escape closes an application and returns the focus to its row', async ({ page }) => {
  await getButton(page, '海猫通信').press('Enter');
  await expect(page.getByRole('dialog', { name: '海猫通信' })).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(getButton(page, '海猫通信')).toBeFocused();
});

test.describe('in a browser in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a time that daylight saving skips there is shown as it is at the venue', async ({ page }) => {
    await page.route('**/applications?*', async (route) => {
      const { applications } = await (await route.fetch()).json();
      const application = { ...applications[0], submittedAt: '2024-03-09T17:30:00Z' };
      await route.fulfill({ json: { applications: [application], totalCount: 1 } });
    });

    await page.reload();

    await expect(page.getByRole('cell', { name: '10 Mar 2024' })).toHaveText('10 Mar 2024, 2:30');
  });
});
