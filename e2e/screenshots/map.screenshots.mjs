import { checkCircles } from '../support/builders.mjs';
import { measureStableBox } from '../support/gestures.mjs';
import { jumpToResult } from '../support/map.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

const LONGEST_NAME = '星屑ランプと真夜中の活版印刷研究会'.repeat(4).slice(0, 60);
const LONGEST_MEMO = '新刊と既刊を一冊ずつ。'.repeat(19).slice(0, 200);

test('map', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ account: await server.signIn(TEST_LOGINS.attendee), path: '/events/1/map' });
  await expect(page.getByTestId(/^map-checks-/).first()).toBeVisible();
  await captureScreen('map');

  await page.getByRole('switch', { name: t('map.route') }).click();
  await page.getByRole('button', { name: t('map.showNextStop') }).click();
  await measureStableBox(page.getByTestId('map-stop-1'));
  await captureScreen('map-route');

  await page.getByRole('button', { name: t('map.openList') }).click();
  await captureScreen('map-list');

  await page.getByRole('searchbox').fill('ぬぬぬ');
  await expect(page.getByText(t('circles.noResultsTitle'))).toBeVisible();
  await captureScreen('map-no-results');

  await jumpToResult(page, 'B-33a');
  await measureStableBox(page.getByTestId('map-selection'));
  await page.getByRole('button', { name: t('map.zoomIn') }).click();
  await expect(page.getByTestId('map-level-space')).toBeVisible();
  await captureScreen('map-spaces');
});

test('a route that leaves the hall', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ account: await server.signIn(TEST_LOGINS.attendee), path: '/events/1/map' });
  await page.getByRole('switch', { name: t('map.route') }).click();
  await measureStableBox(page.getByTestId('map-stop-1'));
  await captureScreen('map-next-hall');
});

test('a blocked circle in the list', async ({ server, openApp, captureScreen, locale }) => {
  const account = await server.signIn(TEST_LOGINS.attendee);
  const representative = await server.signIn(TEST_LOGINS.representative);
  await account.api.post('/blocks', { blockedUserId: representative.user.id });
  const page = await openApp({ account, path: '/events/1/map' });
  await page.getByRole('searchbox').fill('ランプ');
  await expect(page.getByText(createTranslator(locale)('common.blocked'))).toHaveCount(1);
  await captureScreen('map-list-blocked');
});

test('map route states', async ({ server, context, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const event = await server.importEvent({
    event: { name: 'Harbor Zine Day' },
    circles: [{ name: LONGEST_NAME, space_code: 'A-03ab' }],
  });
  const account = await server.signUp();
  const page = await openApp({ account, path: `/events/${event.id}/map` });
  await page.getByRole('switch', { name: t('map.route') }).click();
  await expect(page.getByText(t('map.noChecksTitle'))).toBeVisible();
  await captureScreen('map-no-checks');

  await checkCircles(account, event, [{ name: LONGEST_NAME, memo: LONGEST_MEMO }]);
  await page.reload();
  await expect(page.getByTestId('map-stop-1')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByTestId('map-viewport').getByText(t('offline.title'))).toBeVisible();
  await captureScreen('map-longest-text-offline');

  await page.getByRole('button', { name: t('map.visited') }).click();
  await expect(page.getByText(t('map.finishedTitle'))).toBeVisible();
  await captureScreen('map-route-finished');

  await jumpToResult(page, 'B-02a');
  await measureStableBox(page.getByTestId('map-selection'));
  await captureScreen('map-vacant-space');
});

test('map of a hall that is not in use', async ({ page, server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const catalog = await server.api.get('/events/1/catalog');
  const json = { ...catalog, spaces: catalog.spaces.map((space) => ({ ...space, day: 2 })) };
  await page.route(`${server.url}/events/1/catalog*`, (route) => route.fulfill({ json }));
  await openApp({ path: '/events/1/map' });
  await expect(page.getByText(t('map.hallUnusedMessage'))).toBeVisible();
  await captureScreen('map-hall-unused');
});

test('map without a layout', async ({ page, server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const catalog = await server.api.get('/events/1/catalog');
  const json = { ...catalog, circles: [], participations: [], products: [], spaces: [], landmarks: [] };
  await page.route(`${server.url}/events/1/catalog*`, (route) => route.fulfill({ json }));
  await openApp({ path: '/events/1/map' });
  await expect(page.getByText(t('map.noLayoutTitle'))).toBeVisible();
  await captureScreen('map-no-layout');
});
