import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

const DOWNLOAD_COUNT_BEFORE_STALL = 150;

/** Lets some downloads finish and holds the rest. Returns the held routes. */
async function stallDownloads(page, server) {
  const heldRoutes = [];
  let downloadCount = 0;
  await page.route(`${server.url}/media/**`, (route) => {
    if (route.request().resourceType() === 'fetch') downloadCount += 1;
    return downloadCount > DOWNLOAD_COUNT_BEFORE_STALL ? heldRoutes.push(route) : route.continue();
  });
  return heldRoutes;
}

test('saving an event', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({
    account: await server.signIn(TEST_LOGINS.attendee),
    path: '/events/1/circles',
  });
  await page.getByRole('button', { name: t('offlineCopy.save') }).click();
  await expect(page.getByText(t('offlineCopy.cuts'))).toBeVisible();
  await captureScreen('offline-offer');

  const heldRoutes = await stallDownloads(page, server);
  await page.getByRole('button', { name: t('offlineCopy.download') }).click();
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await captureScreen('offline-progress');

  await page.route(`${server.url}/media/**`, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('offline-interrupted');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: t('offlineCopy.resume') }).click();
  await expect(page.getByRole('button', { name: t('common.done') })).toBeVisible({ timeout: 120_000 });
  await captureScreen('offline-complete');

  await page.getByRole('button', { name: t('offlineCopy.manage') }).click();
  const removeButton = page.getByRole('button', { name: t('savedEvents.removeEvent', { name: '' }) });
  await expect(removeButton).toBeVisible();
  await captureScreen('offline-saved-events');

  await removeButton.click();
  await captureScreen('offline-remove');

  await page.getByRole('button', { name: t('savedEvents.remove') }).click();
  await expect(page.getByText(t('savedEvents.emptyTitle'))).toBeVisible();
  await captureScreen('offline-saved-events-empty');
});

test('not enough storage', async ({ page, openApp, captureScreen, locale }) => {
  await page.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 0, usage: 0 });
  });
  await openApp({ path: '/events/1/circles' });
  await page.getByRole('button', { name: createTranslator(locale)('offlineCopy.save') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('offline-storage-full');
});
