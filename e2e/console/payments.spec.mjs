import { confirmPayment, decideApplication } from '../../dev/support/applicationSteps.mjs';
import {
  confirmAction,
  dispatchVisibilityChange,
  getCount,
  getTopDialog,
  previewImport,
  submitDialog,
} from '../support/console.mjs';
import { expect, test as base } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { importDeposit, RAKUTEN_HEADER } from '../support/deposits.mjs';
import { eraseAccount } from '../support/erasure.mjs';
import { createCsvFile } from '../support/files.mjs';
import {
  createOrganizedEvent,
  createPaidApplication,
  createUnpaidApplication,
} from '../support/organizer.mjs';

const UNREFERENCED_DEPOSIT = createCsvFile([RAKUTEN_HEADER, '20270110,7000,7000,ヤマダ タロウ']);

const test = base.extend({
  scenario: [
    async ({ server, openConsole }, provide) => {
      const { event, organizer } = await createOrganizedEvent(server);
      const application = await createUnpaidApplication(server, event, { name: '月夜工房' });
      await openConsole({ account: organizer, path: `/events/${event.id}/payments` });
      await provide({ event, organizer, application });
    },
    { auto: true },
  ],
});

function fetchAsApplicant({ id, account }) {
  return account.api.get(`/applications/${id}`);
}

async function previewExactDeposit(page, { paymentRef }) {
  const statement = createCsvFile([RAKUTEN_HEADER, `20270110,"7,000",7000,${paymentRef} ﾔﾏﾀﾞ`]);
  await previewImport(page, 'Import statement', statement);
  await expect(getCount(page, 'Confirmed, ¥7,000')).toHaveText('1');
}

test('a previewed statement confirms nothing until it is imported', async ({
  page,
  scenario: { application },
}) => {
  await previewExactDeposit(page, application);

  await submitDialog(page, 'Cancel');

  expect((await fetchAsApplicant(application)).status).toBe('submitted_unpaid');
});

test('a preview says that it lists only the first deposits of a long statement', async ({ page }) => {
  const rows = Array(201).fill('20270110,7000,7000,ヤマダ タロウ');

  await previewImport(page, 'Import statement', createCsvFile([RAKUTEN_HEADER, ...rows]));

  await expect(page.getByText('The first 200 of 201 are listed. All of them are imported.')).toBeVisible();
});

test('a statement whose result changed after the preview is previewed again', async ({
  page,
  scenario: { application },
}) => {
  await previewExactDeposit(page, application);
  await application.account.api.post(`/applications/${application.id}/cancel`);

  await getButton(getTopDialog(page), 'Import').click();

  await expect(getTopDialog(page).getByText('Something changed after the preview')).toBeVisible();
  await expect(getCount(page, 'To review')).toHaveText('1');
});

test('the columns chosen for an unknown bank are used again', async ({ page, scenario: { application } }) => {
  const statement = createCsvFile([
    'Booked,Sender,Credit',
    `2027-01-10,${application.paymentRef} YAMADA,7000`,
  ]);
  await previewImport(page, 'Import statement', statement);
  await page.getByLabel('Date', { exact: true }).selectOption('Booked');
  await page.getByLabel('Amount').selectOption('Credit');
  await page.getByLabel('Payer').selectOption('Sender');
  await submitDialog(page, 'Import');

  await previewImport(page, 'Import statement', statement);

  await expect(page.getByText('Using your saved columns')).toBeVisible();
  await expect(getCount(page, 'Imported before')).toHaveText('1');
});

test('a deposit without a reference is matched manually', async ({ page, scenario: { application } }) => {
  await previewImport(page, 'Import statement', UNREFERENCED_DEPOSIT);
  await submitDialog(page, 'Import');

  await getButton(page.getByRole('row', { name: 'No reference' }), 'Match').click();
  await getTopDialog(page).getByRole('radio', { name: '月夜工房' }).check();
  await submitDialog(page, 'Match');

  expect((await fetchAsApplicant(application)).status).toBe('paid');
});

test('matching a deposit that another organizer has matched shows the refusal', async ({
  page,
  scenario,
}) => {
  const { organizer, application } = scenario;
  const { id } = await importDeposit(organizer.api, application, 6780);
  await page.reload();
  await getButton(page, 'Match').click();
  await organizer.api.post(`/admin/statement-rows/${id}/match`, { applicationId: application.id });

  await submitDialog(page, 'Match');

  await expect(page.getByText('This deposit is already matched to an application.')).toBeVisible();
});

test('a refresh updates the predicted result of a match', async ({ page, scenario }) => {
  await importDeposit(scenario.organizer.api, scenario.application, 6780);
  await page.reload();
  await getButton(page, 'Match').click();
  await expect(page.getByText('This is ¥220 short.')).toBeVisible();
  await confirmPayment(scenario.organizer.api, scenario.application);

  await dispatchVisibilityChange(page);

  await expect(page.getByText('This money was already confirmed by hand.')).toBeVisible();
});

test('a new filter of the unpaid list starts on the first page', async ({ page }) => {
  await page.route('**/applications?*', (route) =>
    route.fulfill({ json: { applications: [], totalCount: 120 } }),
  );
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await getButton(page, 'Next page').click();
  await expect(page.getByText('51–100 of 120')).toBeVisible();

  await page.getByLabel('Payment', { exact: true }).selectOption('Overdue');

  await expect(page.getByText('1–50 of 120')).toBeVisible();
});

test('a matched short deposit leaves the remainder in the unpaid list', async ({ page, scenario }) => {
  await importDeposit(scenario.organizer.api, scenario.application, 6780);
  await page.reload();

  await confirmAction(page.getByRole('row', { name: 'Wrong amount' }), 'Match');

  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await expect(page.getByRole('cell', { name: '¥220 ¥6,780 received' })).toBeVisible();
});

test('a second payment after a manual confirmation becomes a refund due', async ({ page, scenario }) => {
  await confirmPayment(scenario.organizer.api, scenario.application);
  await importDeposit(scenario.organizer.api, scenario.application, 7000);
  await page.reload();

  await getButton(page.getByRole('row', { name: 'Already paid' }), 'Match').click();
  await page.getByRole('checkbox', { name: 'This is a second payment' }).check();
  await submitDialog(page, 'Match');

  await expect(page.getByRole('group', { name: 'Refunds due' })).toContainText('¥7,000');
});

test('a refund to an erased account says to return it through the bank', async ({
  server,
  page,
  scenario,
}) => {
  await eraseAccount((await server.createAdministrator()).api, scenario.application.account);
  await confirmPayment(scenario.organizer.api, scenario.application);

  await page.getByRole('radio', { name: 'Refunds' }).click();

  await expect(page.getByRole('row', { name: 'Deleted account' })).toContainText(
    'Ask your bank to return it',
  );
});

test('a dismissed deposit leaves the review list', async ({ page }) => {
  await previewImport(page, 'Import statement', UNREFERENCED_DEPOSIT);
  await submitDialog(page, 'Import');

  await confirmAction(page.getByRole('row', { name: 'ヤマダ' }), 'Dismiss');

  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a manually confirmed payment counts as received', async ({ page }) => {
  await page.getByRole('radio', { name: 'Unpaid' }).click();

  await confirmAction(page.getByRole('row', { name: '月夜工房' }), 'Confirm payment');

  await expect(page.getByRole('group', { name: 'Fees received' })).toContainText('¥7,000');
});

test('a reported transfer can be marked as "not received"', async ({ page, scenario: { application } }) => {
  await application.account.api.post(`/applications/${application.id}/transfer-report`);
  await page.getByRole('radio', { name: 'Unpaid' }).click();

  await confirmAction(page.getByRole('row', { name: 'Transfer reported' }), 'Not received');

  expect((await fetchAsApplicant(application)).transferReportedAt).toBeNull();
});

test('the refund of a rejected application is recorded', async ({ server, page, scenario }) => {
  const rejected = await createPaidApplication(server, scenario, { name: '海猫通信' });
  await decideApplication(scenario.organizer.api, rejected, 'reject');
  await page.getByRole('radio', { name: 'Refunds' }).click();

  await confirmAction(page.getByRole('row', { name: '海猫通信' }), 'Mark as refunded');

  await expect(page.getByText('¥7,000 of it refunded')).toBeVisible();
});

test('"Clear filters" also clears the payment filter of the unpaid list', async ({ page }) => {
  await page.getByRole('radio', { name: 'Unpaid' }).click();
  await page.getByRole('combobox', { name: 'Payment' }).selectOption('Overdue');
  await page.getByRole('searchbox').fill('月夜');

  await getButton(page, 'Clear filters').click();

  await expect(page.getByRole('combobox', { name: 'Payment' })).toHaveValue('');
});
