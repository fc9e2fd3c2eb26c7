import { createDraft, submitDraft } from '../dev/support/applicationSteps.mjs';
import { TEST_LOGINS } from '../dev/testLogins.mjs';
import { OPEN_APPLICATIONS } from './support/builders.mjs';
import { createImageFile } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';
import { waitForMail } from './support/mail.mjs';

const CIRCLE = {
  name: 'くじら文庫',
  nameKana: 'くじらぶんこ',
  repName: '瀬戸凪',
  repNameKana: 'せとなぎ',
  genre: 'Manga',
};

async function submitApplication({ api }, eventId) {
  await api.put('/me/circle', { ...CIRCLE, bio: '', links: [] });
  const cutUrl = await api.uploadMedia((await createImageFile()).buffer, { purpose: 'cut', eventId });
  await submitDraft(api, await createDraft(api, eventId, { cutUrl, genre: 'Manga' }));
}

test('the panel takes a submitted application to a published space', async ({ server, openApp, page }) => {
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });
  await server.createAdministrator(TEST_LOGINS.administrator);
  const account = await server.signUp();
  await submitApplication(account, event.id);
  await openApp({ account, showsDevelopmentPanel: true });

  await page.getByRole('button', { name: 'Development panel' }).click();
  await page.getByRole('button', { name: 'Confirm payment' }).click();
  await page.getByRole('button', { name: 'Accept', exact: true }).click();
  await page.getByRole('button', { name: 'Place and publish' }).click();

  const mail = await waitForMail(server, { to: account.email, subject: /space/i });
  expect(mail.text).toContain('East A-01b');
});
