import { confirmPayment } from '../../../dev/support/applicationSteps.mjs';
import { getTopDialog, submitDialog } from '../../support/console.mjs';
import { test, TEST_LOGINS } from '../../support/consoleScreenshotFixtures.mjs';
import { getButton } from '../../support/controls.mjs';
import { findDemoApplication } from '../../support/demo.mjs';
import { importDeposit, matchDeposit } from '../../support/deposits.mjs';
import { eraseAccount } from '../../support/erasure.mjs';
import { createUnpaidApplication } from '../../support/organizer.mjs';

/** Resolves to a new unpaid application, the path of its payments page and an administrator's client. */
async function prepareApplication(server) {
  const { event } = await findDemoApplication(server, 'draft');
  const application = await createUnpaidApplication(server, event, { name: '月夜工房' });
  const { api } = await server.signIn(TEST_LOGINS.administrator);
  return { api, application, path: `/events/${event.id}/payments` };
}

test('a partial payment', async ({ server, page, steps }) => {
  const { api, application, path } = await prepareApplication(server);
  await importDeposit(api, application, application.feeYen - 220);
  await steps.openAs(TEST_LOGINS.administrator, path);
  await steps.pressButton('deposits.match');
  await steps.capturePage('deposit-match-short');
  await submitDialog(page, steps.t('deposits.match'));

  await steps.openPath(`${path}?view=unpaid`);
  await steps.capturePage('payments-partial');
  await getButton(page, application.snapshot.name).click();
  await steps.capturePage('application-partial');
});

test('a deposit after a manual confirmation', async ({ server, page, steps }) => {
  const { api, application, path } = await prepareApplication(server);
  await confirmPayment(api, application);
  await importDeposit(api, application, application.feeYen);
  await steps.openAs(TEST_LOGINS.administrator, path);
  await steps.pressButton('deposits.match');
  await steps.capturePage('deposit-match-recorded');
  await getTopDialog(page).getByRole('checkbox').check();
  await steps.capturePage('deposit-match-additional');
  await steps.closeDialog();
  await steps.pressButton('deposits.dismiss.action');
  await steps.capturePage('deposit-dismissal');
});

test('a refund to an erased account', async ({ server, steps }) => {
  const { api, application, path } = await prepareApplication(server);
  await eraseAccount(api, application.account);
  await matchDeposit(api, application, application.feeYen);
  await steps.openAs(TEST_LOGINS.administrator, `${path}?view=refunds`);
  await steps.capturePage('payments-refund-erased');
  await steps.pressButton('common.erased');
  await steps.capturePage('application-erased');
});
