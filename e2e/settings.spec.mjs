import { readFile } from 'node:fs/promises';
import { checkCircles } from './support/builders.mjs';
import { fillField, getButton } from './support/controls.mjs';
import { downloadFile } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';

async function confirmSignOut(page) {
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out now').click();
}

test('"Download my data" contains the memos of the user', async ({ server, openApp }) => {
  const account = await server.signUp();
  await checkCircles(account, await server.importEvent(), [{ name: '星屑ランプ', memo: '新刊2冊' }]);
  const page = await openApp({ account, path: '/settings' });

  const path = await downloadFile(getButton(page, /Download my data/));

  const { records } = JSON.parse(await readFile(path, 'utf8'));
  expect(records.checks).toMatchObject([{ memo: '新刊2冊' }]);
});

test('signing out revokes the token', async ({ server, openApp }) => {
  const account = await server.signUp();
  const page = await openApp({ account, path: '/settings' });

  await confirmSignOut(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => account.api.get('/me').then(() => 'valid', String)).toContain('returned 401');
});

test('signing out offline asks before it discards a check', async ({ server, openApp, context }) => {
  const event = await server.importEvent();
  const { circleId } = event.findParticipation('星屑ランプ');
  const page = await openApp({
    account: await server.signUp(),
    path: `/events/${event.id}/circles/${circleId}`,
  });
  await expect(page.getByText('No messages yet.')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Blue' }).click();
  await expect(page.getByRole('checkbox', { name: 'Checked' })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await confirmSignOut(page);
  await expect(page.getByText('Discard 1 unsent change?')).toBeVisible();
  await getButton(page, 'Discard and sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('the chosen language becomes the mail language', async ({ server, openApp }) => {
  const account = await server.signUp();
  const page = await openApp({ account, path: '/settings' });

  await getButton(page, /Language/).click();
  await page.getByRole('radio', { name: '日本語' }).click();

  await expect.poll(async () => (await account.api.get('/me')).language).toBe('ja');
});

test('changing the password sends another phone to Sign in', async ({
  server,
  openApp,
  openAppOnSecondPhone,
}) => {
  const account = await server.signUp();
  const secondSession = await server.signIn(account);
  const page = await openApp({ account, path: '/settings/password' });

  await fillField(page, 'Current password', account.password);
  await fillField(page, 'New password', 'another-password');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  const secondPage = await openAppOnSecondPhone({ account: secondSession });
  await expect(secondPage.getByText('Your session has ended')).toBeVisible();
});
