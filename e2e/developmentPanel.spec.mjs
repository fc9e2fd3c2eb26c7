import { TEST_LOGINS } from '../dev/testLogins.mjs';
import { OPEN_APPLICATIONS } from './support/builders.mjs';
import { expect, test } from './support/fixtures.mjs';
import { waitForMail } from './support/mail.mjs';
import { createRepresentative, createSubmittedApplication } from './support/representative.mjs';

test('the panel takes a submitted application to a published space', async ({ server, openApp, page }) => {
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });
  await server.createAdministrator(TEST_LOGINS.administrator);
  const account = await createRepresentative(server);
  await createSubmittedApplication(account, event);
  await openApp({ account, showsDevelopmentPanel: true });

  await page.getByRole('button', { name: 'Development panel' }).click();
  await page.getByRole('button', { name: 'Confirm payment' }).click();
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await page.getByRole('button', { name: 'Place and publish' }).click();

  const mail = await waitForMail(server, { to: account.email, subject: /space/i });
  expect(mail.text).toContain('East A-01b');
});
