import { randomUUID } from 'node:crypto';
import { saveCheckEdits } from '../../dev/support/checkEdits.mjs';
import { checkCircles, DEFAULT_CIRCLES } from '../support/builders.mjs';
import { getVisibleText } from '../support/controls.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

const CHECKS_PATH = '/events/1/checks';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

/** Runs in the browser, where expo-sqlite opens a database by posting a message to its worker. */
function failUserDatabaseOpen() {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function postOrThrow(message) {
    if (message.data?.databasePath?.endsWith('user.db')) throw new Error('disk I/O error');
    postMessage.call(this, message);
  };
}

test('my checks', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ account: await server.signIn(TEST_LOGINS.attendee), path: CHECKS_PATH });
  await expect(page.getByTestId('check-row').first()).toBeVisible();
  await captureScreen('checks');

  await page.getByRole('radio', { name: t('checks.viewModes.shopping') }).click();
  await captureScreen('checks-shopping');

  await page.getByRole('radio', { name: t('map.route') }).click();
  await page.getByRole('button', { name: t('common.day'), exact: true }).click();
  await page.getByRole('radio', { name: t('common.dayNumber', { day: 1 }) }).click();
  await captureScreen('checks-route-order');

  await pressButton(page, t('common.more'));
  await captureScreen('checks-menu');

  await pressButton(page, t('shortening.title'));
  await captureScreen('checks-shorten');

  await pressButton(page, t('shortening.start', { stopCount: 8 }));
  await expect(page.getByRole('button', { name: t('common.undo') })).toBeEnabled();
  await captureScreen('checks-shortened');

  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.more'));
  await pressButton(page, t('shortening.title'));
  await page.getByRole('checkbox', { name: t('colors.orange'), exact: true }).click();
  await page.getByRole('checkbox', { name: t('colors.purple'), exact: true }).click();
  await pressButton(page, t('shortening.start', { stopCount: 8 }));
  await expect(page.getByRole('button', { name: t('common.done') })).toBeEnabled();
  await captureScreen('checks-shortened-by-color');
});

test('one check and its shopping list', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ account: await server.signIn(TEST_LOGINS.attendee), path: CHECKS_PATH });
  await page.getByText('Sells out before noon').click();
  await captureScreen('checks-sheet');

  await pressButton(page, /¥/);
  await captureScreen('checks-item-edit');

  await pressButton(page, t('common.close'));
  await pressButton(page, t('checks.openCircle'));
  await expect(page.getByRole('heading', { name: t('circleDetail.artworks'), exact: true })).toBeVisible();
  await page
    .getByRole('heading', { name: t('circleDetail.products'), exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('checks-circle-products');

  await pressButton(page, t('shopping.addItem'));
  await page.getByRole('textbox', { name: t('shopping.price') }).fill('100001');
  await pressButton(page, t('shopping.addToList'));
  await pressButton(page, t('common.close'));
  await captureScreen('checks-item-invalid');
});

test('my checks signed out', async ({ openApp, captureScreen, locale }) => {
  const page = await openApp({ path: CHECKS_PATH });
  await expect(page.getByText(createTranslator(locale)('checks.signedOutTitle'))).toBeVisible();
  await captureScreen('checks-signed-out');
});

test('my checks states', async ({ page, server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const event = await server.importEvent({ event: { name: 'Harbor Book Market' } });
  const account = await server.signUp();
  const pendingRoute = new Promise((resolve) =>
    page.route(`${server.url}/events/*/catalog*`, resolve, { times: 1 }),
  );
  await openApp({ account, path: `/events/${event.id}/checks` });
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('checks-loading');

  await (await pendingRoute).continue();
  await expect(page.getByText(t('checks.emptyTitle'))).toBeVisible();
  await captureScreen('checks-empty');

  await checkCircles(account, event, [{ name: '星屑ランプ' }]);
  await page.getByRole('radio', { name: t('checks.viewModes.shopping') }).click();
  await captureScreen('checks-empty-shopping');

  await page.getByRole('button', { name: t('common.day'), exact: true }).click();
  await page.getByRole('radio', { name: t('common.dayNumber', { day: 2 }) }).click();
  await captureScreen('checks-empty-day');
});

test('the first download of checks', async ({ page, server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const checksUrl = `${server.url}/checks?*`;
  const pendingRoute = new Promise((resolve) => page.route(checksUrl, resolve));
  await openApp({ account: await server.signIn(TEST_LOGINS.attendee), path: CHECKS_PATH });
  await expect(getVisibleText(page, 'Sakura Comic Fair 12')).toBeVisible();
  await captureScreen('checks-downloading');

  const firstRoute = await pendingRoute;
  await page.route(checksUrl, (route) => route.abort());
  await firstRoute.abort();
  await expect(page.getByRole('heading', { name: t('common.noConnection') })).toBeVisible();
  await captureScreen('checks-error');
});

test('a check that is moved from its sheet', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ account: await server.signIn(TEST_LOGINS.attendee), path: CHECKS_PATH });
  await page.getByText('Sells out before noon').click();
  await pressButton(page, t('checks.move.top'));
  await expect(page.getByRole('dialog').getByRole('status')).toBeVisible();
  await captureScreen('checks-sheet-moved');
});

test('unreadable checks', async ({ page, server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  await page.addInitScript(failUserDatabaseOpen);
  await openApp({ account: await server.signIn(TEST_LOGINS.attendee), path: CHECKS_PATH });
  await expect(page.getByRole('heading', { name: t('common.loadFailed') })).toBeVisible();
  await captureScreen('checks-unreadable');

  await page.getByRole('tab', { name: t('tabs.map') }).click();
  await expect(page.getByRole('heading', { name: t('tabs.map') })).toBeVisible();
  await captureScreen('map-unreadable-checks');

  await page.getByRole('tab', { name: t('tabs.circles') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('circles-unreadable-checks');
});

test('flags and the longest text', async ({ server, openApp, captureScreen, context, locale }) => {
  const t = createTranslator(locale);
  const longCircle = { name: '星屑ランプ'.repeat(12), space_code: 'A-01a' };
  const [, movedCircle, rejectedCircle] = DEFAULT_CIRCLES;
  const eventFields = { name: '全国創作同人誌即売会'.repeat(10) };
  const event = await server.importEvent({
    event: eventFields,
    circles: [longCircle, movedCircle, rejectedCircle],
  });
  const account = await server.signUp();
  await checkCircles(account, event, [
    { name: longCircle.name, memo: '新刊を必ず買う。'.repeat(25) },
    { name: movedCircle.name },
    { name: rejectedCircle.name },
  ]);
  const item = { itemId: randomUUID(), title: '夜灯り画集'.repeat(20), priceYen: 100_000, quantity: 99 };
  await saveCheckEdits(account.api, [
    { ...item, participationId: event.findParticipation(longCircle.name).id, updatedAt: new Date() },
  ]);
  const page = await openApp({ account, path: `/events/${event.id}/checks` });
  await expect(page.getByTestId('check-row')).toHaveCount(3);

  await server.importEvent({
    event: eventFields,
    circles: [longCircle, { ...movedCircle, space_code: 'B-07a' }, rejectedCircle],
  });
  await expect(page.getByText(t('checks.moved'))).toBeVisible();
  const rejection = {
    index: 0,
    code: 'check_limit_reached',
    message: t('errors.check_limit_reached', { limit: 1000 }),
  };
  await page.route(`${server.url}/checks`, (route) =>
    route.fulfill({ json: { serverTime: new Date(), rejections: [rejection] } }),
  );
  await page.getByRole('checkbox').last().click();
  await page.getByRole('button', { name: t('checks.retry') }).scrollIntoViewIfNeeded();
  await captureScreen('checks-flags');

  await page.getByText('East A-01a').click();
  await captureScreen('checks-longest-sheet');

  await pressButton(page, t('common.close'));
  await page.unrouteAll();
  await context.setOffline(true);
  await page.getByRole('radio', { name: t('checks.viewModes.shopping') }).click();
  await page.getByRole('checkbox', { name: t('shopping.markMissed', item) }).click();
  await expect(page.getByText(t('offline.title')).last()).toBeVisible();
  await captureScreen('checks-longest-shopping-offline');
});

test('a blocked circle and a withdrawn one', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const account = await server.signIn(TEST_LOGINS.attendee);
  const representative = await server.signIn(TEST_LOGINS.representative);
  await account.api.post('/blocks', { blockedUserId: representative.user.id });
  const page = await openApp({ account, path: CHECKS_PATH });
  await page.getByText(t('common.blocked')).scrollIntoViewIfNeeded();
  await captureScreen('checks-blocked');

  await representative.api.post('/deletion-requests', {});
  await page.getByText(t('checks.withdrawn')).click();
  await captureScreen('checks-withdrawn');
});
