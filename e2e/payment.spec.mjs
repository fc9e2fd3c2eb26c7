import { confirmPayment } from '../dev/support/applicationSteps.mjs';
import { OPEN_APPLICATIONS } from './support/builders.mjs';
import { getButton, getVisibleText } from './support/controls.mjs';
import { matchDeposit } from './support/deposits.mjs';
import { expect, test } from './support/fixtures.mjs';
import { createRepresentative, createSubmittedApplication } from './support/representative.mjs';

async function openTransferDetails({ server, openApp }) {
  const account = await createRepresentative(server);
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });
  const application = await createSubmittedApplication(account, event);
  const page = await openApp({ account, path: `/applications/${application.id}` });
  await getButton(page, 'Pay now').click();
  await expect(page.getByText('Harbor Bank')).toBeVisible();
  return { page, account, application };
}

test('a cancelled payment keeps the status and offers "Pay now"', async ({ server, openApp }) => {
  const { page, account, application } = await openTransferDetails({ server, openApp });

  await getButton(page, 'Pay later').click();

  await expect(getButton(page, 'Pay now')).toBeVisible();
  await expect(getVisibleText(page, 'Payment due')).toBeVisible();
  expect((await account.api.get(`/applications/${application.id}`)).status).toBe('submitted_unpaid');
});

test('a transfer that the organizer did not receive offers "Pay now" again', async ({ server, openApp }) => {
  const { page, application } = await openTransferDetails({ server, openApp });
  await getButton(page, 'I have made the transfer').click();
  await expect(getVisibleText(page, 'Waiting for confirmation')).toBeVisible();

  await (await server.createAdministrator()).api.post(`/admin/applications/${application.id}/not-received`);

  await expect(page.getByText(/has not received your transfer/)).toBeVisible();
  await expect(getButton(page, 'Pay now')).toBeVisible();
});

test('a confirmed payment replaces the transfer details with the receipt', async ({ server, openApp }) => {
  const { page, application } = await openTransferDetails({ server, openApp });

  await confirmPayment((await server.createAdministrator()).api, application);

  await expect(page.getByText('¥7,000 paid')).toBeVisible();
});

test('a short deposit changes the open transfer details to the remainder', async ({ server, openApp }) => {
  const { page, account, application } = await openTransferDetails({ server, openApp });
  const { api } = await server.createAdministrator();

  await matchDeposit(api, await account.api.get(`/applications/${application.id}`), 6780);

  await expect(getVisibleText(page, '¥220')).toBeVisible();
  await expect(getVisibleText(page, '¥7,000')).toHaveCount(0);
});
