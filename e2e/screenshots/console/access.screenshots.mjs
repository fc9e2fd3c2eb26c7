import { expect, NARROW_VIEWPORT, test, TEST_LOGINS } from '../../support/consoleScreenshotFixtures.mjs';

test('a refused sign-in', async ({ page, steps }) => {
  await steps.openPath('/');
  await page.getByLabel(steps.t('common.email')).fill(TEST_LOGINS.organizer.email);
  await page.getByLabel(steps.t('auth.password')).fill('wrong-password');
  await steps.pressButton('auth.signIn');
  await expect(page.getByRole('alert')).toBeVisible();
  await steps.capturePage('sign-in-refused');
  await page.setViewportSize(NARROW_VIEWPORT);
  await steps.capturePage('sign-in-narrow');
});

test('a password reset code', async ({ page, steps }) => {
  await steps.openPath('/reset-password');
  await page.getByLabel(steps.t('common.email')).fill(TEST_LOGINS.organizer.email);
  await steps.pressButton('passwordReset.sendCode');
  await expect(page.getByLabel(steps.t('passwordReset.code'))).toBeVisible();
  await steps.capturePage('reset-password-code');
});

test('an expired session', async ({ server, page, steps, openConsole }) => {
  const account = await server.signIn(TEST_LOGINS.organizer);
  await account.api.post('/auth/logout');
  await openConsole({ account });
  await expect(page.getByRole('dialog')).toBeVisible();
  await steps.capturePage('session-expired');
});

test('an account without events', async ({ steps }) => {
  await steps.openAs(TEST_LOGINS.attendee, '/');
  await steps.capturePage('events-empty');
});

test('an organizer without an account', async ({ page, steps }) => {
  await steps.openAs(TEST_LOGINS.administrator, '/events/1/organizers');
  await steps.pressButton('organizers.add');
  await page.getByLabel(steps.t('common.email')).fill('unknown@example.com');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await steps.capturePage('organizer-refused');
});
