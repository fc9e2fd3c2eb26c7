import { getButton, getVisibleText } from '../support/controls.mjs';
import { findDemoApplication } from '../support/demo.mjs';
import { matchDeposit } from '../support/deposits.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

test('a short payment, then an excess and its refund', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const { account, application } = await findDemoApplication(server, 'submitted_unpaid');
  const { api } = await server.signIn(TEST_LOGINS.administrator);
  const page = await openApp({ account, path: '/applications' });

  async function captureState(name, textKey) {
    await expect(getVisibleText(page, t(textKey))).toBeVisible();
    await captureScreen(`payment-${name}`);
  }

  await matchDeposit(api, application, application.feeYen - 220);
  await captureState('partial-list', 'payment.remaining');
  await getVisibleText(page, t('payment.remaining')).click();
  await captureState('partial', 'payment.received');
  await getButton(page, t('payment.payNow')).click();
  await captureState('remainder', 'payment.bankName');
  await getButton(page, t('payment.postpone')).click();
  await matchDeposit(api, application, 2200);
  await captureState('excess', 'payment.refundDue');
  await api.post(`/admin/applications/${application.id}/refund`);
  await captureState('excess-refunded', 'payment.refunded');
});
