import { fillField, getButton, getVisibleText } from '../support/controls.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { cancelAtProvider, signInAtProvider } from '../support/socialSignIn.mjs';
import { createTranslator } from '../support/translations.mjs';

test.use({ hasSocialSignIn: true });

function pressRow(page, label) {
  return page.getByRole('button', { name: label }).click();
}

/** Runs in the browser, where every SQLite call is a message to a worker. */
function failDatabaseCalls() {
  Worker.prototype.postMessage = () => {
    throw new Error('disk I/O error');
  };
}

test('sign in and sign up', async ({ openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ path: '/settings' });
  await expect(page.getByText(t('settings.signedOutTitle'))).toBeVisible();
  await captureScreen('settings-signed-out');

  const providerButton = getButton(page, t('auth.continueWith', { name: 'Local ID' }));
  await getButton(page, t('common.signIn')).click();
  await expect(providerButton).toBeVisible();
  await captureScreen('sign-in');

  await cancelAtProvider(providerButton);
  await page.getByText(t('errors.social_cancelled')).scrollIntoViewIfNeeded();
  await captureScreen('sign-in-cancelled');

  await signInAtProvider(providerButton, 'aoi@example.com');
  await expect(page.getByText(t('auth.socialSignUpTitle'))).toBeVisible();
  await captureScreen('sign-up-social');
  await getButton(page, t('common.back')).click();

  await page.getByRole('link', { name: t('auth.openSignUp') }).click();
  await captureScreen('sign-up');
  await fillField(page, t('auth.displayName'), 'Haruka');
  await fillField(page, t('auth.email'), TEST_LOGINS.attendee.email);
  await fillField(page, t('auth.password'), TEST_LOGINS.attendee.password);
  await getButton(page, t('auth.signUp')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-up-refused');

  for (const documentName of ['terms', 'privacy']) {
    await page.getByRole('link', { name: t(`${documentName}.title`) }).click();
    await captureScreen(documentName);
    await getButton(page, t('common.back')).click();
  }
});

test('expired session and password reset', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const account = await server.signIn(TEST_LOGINS.attendee);
  await account.api.post('/auth/logout');
  const page = await openApp({ account });
  await fillField(page, t('auth.email'), account.email);
  await fillField(page, t('auth.password'), 'wrong-password');
  await getButton(page, t('common.signIn')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-expired-refused');

  await page.getByRole('link', { name: t('auth.forgotPassword') }).click();
  await captureScreen('password-reset-request');
  await getButton(page, t('passwordReset.sendCode')).click();
  await fillField(page, t('passwordReset.code', { length: 8 }), '00000000');
  await fillField(page, t('auth.newPassword'), 'another-password');
  await getButton(page, t('passwordReset.confirm')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('password-reset-refused');
});

test('settings', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ account: await server.signIn(TEST_LOGINS.attendee), path: '/settings' });
  await expect(getVisibleText(page, TEST_LOGINS.attendee.email)).toBeVisible();
  await captureScreen('settings');

  await page.getByRole('switch').click();
  await captureScreen('settings-age-confirmation');
  await getButton(page, t('common.close')).click();

  for (const [name, labelKey, exitKey] of [
    ['settings-display-name', 'auth.displayName', 'common.back'],
    ['settings-password', 'settings.changePassword', 'common.back'],
    ['settings-theme', 'settings.theme', 'common.close'],
    ['settings-language', 'settings.language', 'common.close'],
    ['blocked-users-empty', 'blocks.title', 'common.back'],
    ['sign-out', 'signOut.action', 'common.close'],
  ]) {
    await pressRow(page, t(labelKey));
    await expect(getButton(page, t(exitKey))).toBeVisible();
    await captureScreen(name);
    await getButton(page, t(exitKey)).click();
    await expect(getButton(page, t(exitKey))).toBeHidden();
  }
  await captureScreen('settings-end');

  await pressRow(page, t('deletion.request'));
  await captureScreen('deletion');
  await getButton(page, t('deletion.request')).click();
  await captureScreen('deletion-confirmation');
  await getButton(page, t('deletion.confirm')).click();
  await expect(page.getByText(t('deletion.meanwhile'))).toBeVisible();
  await captureScreen('deletion-requested');
  await getButton(page, t('common.back')).click();
  await captureScreen('settings-deletion-requested');
});

test('longest account and unsent changes', async ({ server, openApp, captureScreen, context, locale }) => {
  const t = createTranslator(locale);
  const account = await server.signUp({ displayName: '星屑ランプ'.repeat(8) });
  const page = await openApp({ account, path: '/events/1/circles' });
  await page.getByRole('searchbox').fill('星屑ランプ');
  await getButton(page, /星屑ランプ/)
    .first()
    .click();
  await expect(getButton(page, t('messages.seeAll'))).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('radio', { name: t('colors.blue') }).click();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();
  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await captureScreen('settings-longest');

  await getButton(page, t('signOut.action')).click();
  await getButton(page, t('signOut.question.confirm')).click();
  await expect(getButton(page, t('signOut.unsent.confirm'))).toBeVisible();
  await captureScreen('sign-out-unsent');
});

test('sign-out with an unreadable queue', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ account: await server.signUp(), path: '/settings' });
  await getButton(page, t('signOut.action')).click();
  await page.evaluate(failDatabaseCalls);
  await getButton(page, t('signOut.question.confirm')).click();
  await expect(page.getByText(t('signOut.unreadable.title'))).toBeVisible();
  await captureScreen('sign-out-unreadable');
});

test('a form that saves slowly and fails', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ account: await server.signUp(), path: '/settings/password' });
  const pendingRoute = new Promise((resolve) => page.route(`${server.url}/me/password`, resolve));
  await fillField(page, t('auth.currentPassword'), 'current-password');
  await fillField(page, t('auth.newPassword'), 'another-password');
  await getButton(page, t('common.save')).click();
  await expect(getButton(page, t('common.save'))).toBeDisabled();
  await captureScreen('settings-password-saving');

  await (await pendingRoute).abort();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('settings-password-failed');
});

test('a link that needs an account', async ({ openApp, captureScreen, locale }) => {
  const page = await openApp({ path: '/applications/1' });
  await expect(page.getByText(createTranslator(locale)('forms.signInTitle'))).toBeVisible();
  await captureScreen('sign-in-required');
});
