import { fillField, getButton, getVisibleText } from '../support/controls.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

/** Leaves the Sign in screen that a 401 response opens. */
async function dismissSignIn(page, t) {
  await expect(page.getByText(t('auth.sessionExpired'))).toBeVisible();
  await getButton(page, t('common.back')).click();
  await expect(page.getByText(t('auth.sessionExpired'))).toBeHidden();
}

test('a form whose session expires', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const account = await server.signIn(TEST_LOGINS.attendee);
  const page = await openApp({ account, path: '/settings/display-name' });
  await fillField(page, t('auth.displayName'), 'Haruka Aoi');
  await account.api.post('/auth/logout');
  await getButton(page, t('common.save')).click();
  await dismissSignIn(page, t);
  await captureScreen('form-session-expired');

  await getButton(page, t('common.signIn')).click();
  await fillField(page, t('auth.email'), TEST_LOGINS.attendee.email);
  await fillField(page, t('auth.password'), TEST_LOGINS.attendee.password);
  await getButton(page, t('common.signIn')).click();
  await expect(getVisibleText(page, t('auth.signedInAgain'))).toBeVisible();
  await captureScreen('form-signed-in-again');
});

test('a sheet whose session expires', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const account = await server.signIn(TEST_LOGINS.representative);
  const page = await openApp({ account, path: '/my-circle/artworks' });
  await getButton(page, /夜灯り画集/).click();
  await getButton(page, t('artworks.delete')).click();
  await account.api.post('/auth/logout');
  await getButton(page, t('common.delete')).click();
  await dismissSignIn(page, t);
  await expect(getButton(page.getByRole('dialog'), t('common.signIn'))).toBeVisible();
  await captureScreen('sheet-session-expired');
});

test('screens that need a session', async ({ openApp, captureScreen, locale }) => {
  for (const [name, path] of [
    ['inbox-signed-out', '/my-circle/messages'],
    ['deletion-signed-out', '/settings/data-deletion'],
  ]) {
    const page = await openApp({ path });
    await expect(page.getByText(createTranslator(locale)('forms.signInTitle'))).toBeVisible();
    await captureScreen(name);
  }
});
