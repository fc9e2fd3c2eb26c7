import { refreshUntilVisible } from '../support/appState.mjs';
import { getButton, getVisibleText } from '../support/controls.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

const SERVER_ERROR_MESSAGES = {
  en: 'Something went wrong on our side. Please try again.',
  ja: 'サーバーで問題が発生しました。もう一度お試しください。',
};

/** `loadedText` is visible once the first request for `apiPath` has succeeded. */
const SCREENS = [
  { name: 'events', path: '/', apiPath: '/events', loadedText: 'Winter Book Night' },
  { name: 'circles', path: '/events/1/circles', apiPath: '/events/1/catalog*', loadedText: 'East A-01ab' },
  { name: 'my-circle', path: '/my-circle', apiPath: '/me/circle', loadedText: 'やまだ灯' },
  { name: 'artworks', path: '/my-circle/artworks', apiPath: '/me/artworks', loadedText: '夜灯り画集' },
  { name: 'applications', path: '/applications', apiPath: '/applications', loadedText: 'East A-01ab' },
  { name: 'blocked-users', path: '/settings/blocked-users', apiPath: '/blocks', loadedText: 'Aoi' },
];

for (const { name, path, apiPath, loadedText } of SCREENS) {
  test(`a failed refresh of ${name}`, async ({ server, openApp, captureScreen, locale }) => {
    const account = await server.signIn(TEST_LOGINS.representative);
    const blockedAccount = await server.signUp({ displayName: 'Aoi' });
    await account.api.post('/blocks', { blockedUserId: blockedAccount.user.id });
    const page = await openApp({ account, path });
    await expect(getVisibleText(page, loadedText).first()).toBeVisible();

    const json = { code: 'internal_error', message: SERVER_ERROR_MESSAGES[locale] };
    await page.route(server.url + apiPath, (route) => route.fulfill({ status: 500, json }));
    await refreshUntilVisible(getButton(page.getByRole('alert'), createTranslator(locale)('common.retry')));
    await captureScreen(`${name}-refresh-failed`);
  });
}
