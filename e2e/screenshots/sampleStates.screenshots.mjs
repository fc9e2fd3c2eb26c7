import { refreshUntilVisible } from '../support/appState.mjs';
import { getButton, getVisibleText } from '../support/controls.mjs';
import { findDemoCircle } from '../support/demo.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

async function openSample(page, t) {
  await getVisibleText(page, t('circleDetail.sample')).first().click();
  await expect(getButton(page, t('samples.next'))).toBeVisible();
}

/** Ends the session of `account`, and leaves the Sign in screen that the next request opens. */
async function expireSession(page, t, account) {
  await account.api.post('/auth/logout');
  await refreshUntilVisible(getVisibleText(page, t('auth.sessionExpired')));
  await getButton(page, t('common.back')).click();
}

test('a sample that is deleted while open', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const account = await server.signIn(TEST_LOGINS.representative);
  const { artworks } = await account.api.get('/me/artworks');
  const { id, title } = artworks.find((artwork) => artwork.title === '夜灯り画集');
  const page = await openApp({ account, path: '/my-circle/preview' });
  await getButton(page, new RegExp(title)).last().click();
  await expect(getButton(page, t('samples.next'))).toBeVisible();

  await account.api.delete(`/artworks/${id}`);
  await refreshUntilVisible(getVisibleText(page, t('samples.missingTitle')));
  await captureScreen('sample-missing');
});

test('a sample that fails to reload', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const { circle } = await findDemoCircle(server);
  const account = await server.signIn(TEST_LOGINS.attendee);
  const page = await openApp({ account, path: `/events/1/circles/${circle.id}` });
  await openSample(page, t);

  const pendingRoute = new Promise((resolve) =>
    page.route(`${server.url}/circles/${circle.id}?*`, (route) =>
      route.request().headers().authorization ? route.continue() : resolve(route),
    ),
  );
  await expireSession(page, t, account);
  const signedOutRoute = await pendingRoute;
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('sample-loading');

  await page.route(`${server.url}/circles/${circle.id}?*`, (route) => route.abort());
  await signedOutRoute.abort();
  await expect(page.getByRole('heading', { name: t('common.noConnection') })).toBeVisible();
  await captureScreen('sample-error');
});

test('an own sample whose session expires', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const account = await server.signIn(TEST_LOGINS.representative);
  const page = await openApp({ account, path: '/my-circle/preview' });
  await openSample(page, t);

  await expireSession(page, t, account);
  await expect(getVisibleText(page, t('forms.signInTitle'))).toBeVisible();
  await captureScreen('sample-signed-out');
});
