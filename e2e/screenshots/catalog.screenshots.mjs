import { findDemoCircle } from '../support/demo.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

/** Runs in the browser. A catalog request reports half of its bytes and then stays pending. */
function stallCatalogDownload() {
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function openOrStall(method, url) {
    const progressEvent = new ProgressEvent('progress', { lengthComputable: true, loaded: 1, total: 2 });
    if (url.includes('/catalog')) this.send = () => this.dispatchEvent(progressEvent);
    open.call(this, method, url);
  };
}

test('events', async ({ openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp();
  await expect(page.getByText(t('events.featured'))).toBeVisible();
  await captureScreen('events');

  await page.getByText(t('events.upcoming')).evaluate((heading) => heading.scrollIntoView());
  await captureScreen('events-list');
});

test('events states', async ({ page, server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const pendingRoute = new Promise((resolve) => page.route(`${server.url}/events`, resolve));
  await openApp();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('events-loading');

  await (await pendingRoute).abort();
  await expect(page.getByRole('heading', { name: t('common.noConnection') })).toBeVisible();
  await captureScreen('events-error');

  await page.route(`${server.url}/events`, (route) =>
    route.fulfill({ json: { serverTime: new Date(), events: [] } }),
  );
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('events.emptyTitle'))).toBeVisible();
  await captureScreen('events-empty');
});

test('circles', async ({ server, openApp, captureScreen, context, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({
    account: await server.signIn(TEST_LOGINS.attendee),
    path: '/events/1/circles',
  });
  await expect(page.getByRole('checkbox', { checked: true }).first()).toBeVisible();
  await captureScreen('circles');

  await page.getByRole('button', { name: t('circles.viewModes.grid') }).click();
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, 156);
  await captureScreen('circles-grid');

  await page.getByRole('button', { name: t('circles.genre'), exact: true }).click();
  await captureScreen('circles-genre-filter');
  await page.getByRole('button', { name: t('common.close') }).click();

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('ぬぬぬ');
  await expect(page.getByText(t('circles.noResultsTitle'))).toBeVisible();
  await captureScreen('circles-no-results-offline');
});

test('circles states', async ({ page, server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const catalogUrl = `${server.url}/events/1/catalog*`;
  const pendingRoute = new Promise((resolve) => page.route(catalogUrl, resolve));
  await openApp({ path: '/events/1/circles' });
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('circles-loading');

  const firstRoute = await pendingRoute;
  // A background refetch must fail too: while one is pending, the skeleton replaces the error.
  await page.route(catalogUrl, (route) => route.abort());
  await firstRoute.abort();
  await expect(page.getByRole('heading', { name: t('common.noConnection') })).toBeVisible();
  await captureScreen('circles-error');

  const catalog = await server.api.get('/events/1/catalog');
  const json = { ...catalog, circles: [], participations: [], products: [] };
  await page.route(catalogUrl, (route) => route.fulfill({ json }));
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('circles.emptyTitle'))).toBeVisible();
  await captureScreen('circles-empty');

  await openApp({ path: '/events/1/circles/1' });
  await expect(page.getByText(t('circleDetail.missingTitle'))).toBeVisible();
  await captureScreen('circle-detail-missing');
});

test('catalog download', async ({ page, openApp, captureScreen, locale }) => {
  await page.addInitScript(stallCatalogDownload);
  await openApp({ path: '/events/1/circles' });
  await expect(page.getByText(createTranslator(locale)('circles.downloading'))).toBeVisible();
  await captureScreen('circles-downloading');
});

test('circle detail and samples', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({
    account: await server.signIn(TEST_LOGINS.attendee),
    path: '/events/1/circles',
  });
  await page.getByRole('searchbox').fill('星屑ランプ');
  await page
    .getByRole('button', { name: /星屑ランプ/ })
    .first()
    .click();
  const artworksHeading = page.getByRole('heading', { name: t('circleDetail.artworks'), exact: true });
  await expect(artworksHeading).toBeVisible();
  await captureScreen('circle-detail');

  await artworksHeading.evaluate((heading) => heading.scrollIntoView());
  await captureScreen('circle-detail-artworks');

  await page.getByText(t('circleDetail.sample'), { exact: true }).first().click();
  await page.getByRole('button', { name: t('samples.next') }).click();
  await captureScreen('sample-viewer');

  await page.getByRole('radio', { name: t('samples.video') }).click();
  const video = page.locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
  await video.evaluate((element) => element.pause());
  await captureScreen('sample-video');
});

test('a sample that fails to load', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const { circle } = await findDemoCircle(server);
  const page = await openApp({ path: `/events/1/circles/${circle.id}` });
  const sampleButton = page.getByText(t('circleDetail.sample'), { exact: true }).first();
  await sampleButton.scrollIntoViewIfNeeded();
  await page.route(`${server.url}/media/**`, (route) => route.abort());
  await sampleButton.click();
  await expect(page.getByText(t('samples.imageFailed')).first()).toBeVisible();
  await captureScreen('sample-failed');
});

test('longest names without images', async ({ server, openApp, captureScreen }) => {
  const event = await server.importEvent({
    event: { name: '全国創作同人誌即売会'.repeat(10), venueName: '国際総合展示場大ホール'.repeat(9) },
    circles: [
      {
        name: '星屑ランプ'.repeat(12),
        rep_name: '山田灯'.repeat(13),
        genre: 'イラスト'.repeat(10),
        space_code: 'A-01a',
      },
    ],
  });
  const page = await openApp({ path: `/events/${event.id}/circles` });
  const row = page.getByRole('button', { name: /星屑ランプ/ });
  await expect(row).toBeVisible();
  await captureScreen('circles-longest');

  await row.click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await captureScreen('circle-detail-longest');
});
