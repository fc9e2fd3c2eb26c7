import { getButton, getField, getVisibleText } from '../support/controls.mjs';
import { findDemoCircle } from '../support/demo.mjs';
import { createImageFile, pickFiles } from '../support/files.mjs';
import { OWN_CIRCLE } from '../support/representative.mjs';
import { expect, test, TEST_LOGINS } from '../support/screenshotFixtures.mjs';
import { createTranslator } from '../support/translations.mjs';

async function openProductList(page, t) {
  await page.getByRole('button', { name: t('productList.count', { count: 4 }) }).click();
  await expect(page.getByText(t('productList.hint'))).toBeAttached();
}

/** Runs in the browser, which has no photo permission, so opening its file dialog throws the app's refusal. */
function denyPhotoPermission() {
  HTMLInputElement.prototype.dispatchEvent = () => {
    throw Object.assign(new Error('Photo permission denied'), { code: 'photo_permission_denied' });
  };
}

test('circle tabs while signed out', async ({ openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ path: '/my-circle' });
  await expect(page.getByText(t('myCircle.signedOutTitle'))).toBeVisible();
  await captureScreen('my-circle-signed-out');
  await page.getByRole('tab', { name: t('tabs.applications') }).click();
  await captureScreen('applications-signed-out');
});

test('a new circle', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({ account: await server.signUp(), path: '/applications' });
  await expect(page.getByText(t('applications.emptyTitle'))).toBeVisible();
  await captureScreen('applications-empty');
  await page.getByRole('tab', { name: t('tabs.myCircle') }).click();
  await expect(page.getByText(t('myCircle.emptyTitle'))).toBeVisible();
  await captureScreen('my-circle-empty');

  await getButton(page, t('myCircle.create')).click();
  await getField(page, t('circleForm.nameKana')).fill('夜間');
  await getButton(page, t('common.save')).click();
  await captureScreen('my-circle-editor-invalid');
  await getButton(page, t('common.back')).click();
  await captureScreen('my-circle-editor-discard');
  await getButton(page, t('forms.keepEditing')).click();
  await expect(page.getByText(t('forms.discardTitle'))).toBeHidden();

  for (const [name, value] of Object.entries(OWN_CIRCLE))
    await getField(page, t(`circleForm.${name}`)).fill(value);
  await getButton(page, t('common.save')).click();
  await expect(getButton(page, t('myCircle.preview'))).toBeVisible();
  await captureScreen('my-circle-new');
  await page.getByRole('button', { name: t('artworks.title') }).click();
  await expect(page.getByText(t('artworks.emptyTitle'))).toBeVisible();
  await captureScreen('artworks-empty');

  await getButton(page, t('artworks.add')).click();
  await captureScreen('artwork-editor-new');
  const pendingFileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('artworks.addImages')).click();
  const fileChooser = await pendingFileChooser;
  await captureScreen('artwork-picking');
  await fileChooser.element().dispatchEvent('cancel');

  await page.evaluate(denyPhotoPermission);
  await getButton(page, t('artworks.addImages')).click();
  await getButton(page, t('uploads.openSettings')).scrollIntoViewIfNeeded();
  await captureScreen('artwork-permission-denied');
});

test('profile and artworks', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({
    account: await server.signIn(TEST_LOGINS.representative),
    path: '/my-circle',
  });
  await expect(page.getByText(t('myCircle.productLists'))).toBeVisible();
  await captureScreen('my-circle');
  await getButton(page, t('myCircle.edit')).click();
  await captureScreen('my-circle-editor');
  await getButton(page, t('circleForm.addLink')).scrollIntoViewIfNeeded();
  await captureScreen('my-circle-editor-links');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('myCircle.preview')).click();
  await expect(getVisibleText(page, t('common.soldOut'))).toBeVisible();
  await captureScreen('my-circle-preview');
  await getButton(page, t('common.back')).click();

  await page.getByRole('button', { name: t('artworks.title') }).click();
  await captureScreen('artworks');
  await getButton(page, /夜灯り画集/).click();
  await captureScreen('artwork-editor');
  await getVisibleText(page, t('artworks.cover')).click();
  await captureScreen('artwork-image-menu');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('artworks.delete')).click();
  await captureScreen('artwork-delete');
  await getButton(page, t('common.cancel')).click();

  const pendingRoute = new Promise((resolve) => page.route('**/media?*', resolve));
  await pickFiles(getButton(page, t('artworks.addImages')), await createImageFile({ motifName: 'owl' }));
  await getButton(page, t('uploads.cancel')).scrollIntoViewIfNeeded();
  await captureScreen('artwork-uploading');
  await (await pendingRoute).abort();
  await getButton(page, t('common.retry')).scrollIntoViewIfNeeded();
  await captureScreen('artwork-upload-failed');
});

test('a profile with only an icon', async ({ server, openApp, captureScreen, locale }) => {
  const { account, circle } = await findDemoCircle(server);
  await account.api.put('/me/circle', { ...OWN_CIRCLE, iconUrl: circle.iconUrl, bio: '', links: [] });
  const page = await openApp({ path: `/events/1/circles/${circle.id}` });
  await expect(getButton(page, createTranslator(locale)('messages.seeAll'))).toBeVisible();
  await getVisibleText(page, OWN_CIRCLE.name)
    .last()
    .evaluate((name) => name.scrollIntoView({ block: 'center' }));
  await captureScreen('circle-detail-icon-only');
});

test('product list', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({
    account: await server.signIn(TEST_LOGINS.representative),
    path: '/my-circle',
  });
  await openProductList(page, t);
  await captureScreen('product-list');
  await getButton(page, t('productList.copy')).click();
  await captureScreen('product-list-copy');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('productList.move', { title: '夜灯り画集' })).click();
  await captureScreen('product-list-move');
  await getButton(page, t('common.close')).click();
  await getButton(page, /^夜灯り画集 ¥/).click();
  await captureScreen('product-editor');
  const adultSwitch = page.getByRole('switch', { name: t('forms.adult') });
  await adultSwitch.check();
  await captureScreen('product-editor-adult');
  await adultSwitch.uncheck();
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();

  await page.route(`${server.url}/participations/*/products`, (route) =>
    route.fulfill({ json: { products: [] } }),
  );
  await page.getByRole('button', { name: t('productList.count', { count: 4 }) }).click();
  await expect(page.getByText(t('productList.emptyTitle'))).toBeVisible();
  await captureScreen('product-list-empty');
});

test('products that are copied slowly', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const page = await openApp({
    account: await server.signIn(TEST_LOGINS.representative),
    path: '/my-circle',
  });
  await openProductList(page, t);
  await getButton(page, t('productList.copy')).click();
  await page.route(`${server.url}/participations/*/products`, () => {});
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('productList.count', { count: 4 }) })
    .click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('product-list-copying');
});

test('the longest profile and product text', async ({ server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const account = await server.signIn(TEST_LOGINS.representative);
  const name = 'とても長い名前の見本'.repeat(6);
  const links = [`https://example.com/${'w'.repeat(280)}`];
  await account.api.put('/me/circle', {
    ...OWN_CIRCLE,
    name,
    repName: name,
    genre: 'W'.repeat(60),
    bio: '紹介文。'.repeat(250),
    links,
  });
  const { participations } = await account.api.get('/me/participations');
  const product = { title: '長い題名。'.repeat(20), priceYen: 100_000, adult: true };
  await account.api.put(`/participations/${participations[0].id}/products`, {
    products: Array(4).fill(product),
  });

  const page = await openApp({ account, path: '/my-circle' });
  await expect(page.getByText(t('myCircle.productLists'))).toBeVisible();
  await captureScreen('my-circle-long-text');
  await openProductList(page, t);
  await captureScreen('product-list-long-text');
  await getVisibleText(page, product.title).first().click();
  await getButton(page, t('productList.delete')).click();
  await captureScreen('product-delete-long-text');
});

test('artworks that fail to load', async ({ page, server, openApp, captureScreen, locale }) => {
  const t = createTranslator(locale);
  const pendingRoute = new Promise((resolve) => page.route(`${server.url}/me/artworks`, resolve));
  await openApp({ account: await server.signIn(TEST_LOGINS.representative), path: '/my-circle/artworks' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('artworks-loading');

  await (await pendingRoute).abort();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen('artworks-error');
});

test('a profile that loads slowly', async ({ page, server, openApp, captureScreen }) => {
  const account = await server.signIn(TEST_LOGINS.representative);
  await page.route(`${server.url}/me/circle`, () => {});
  for (const [name, path] of [
    ['my-circle-loading', '/my-circle'],
    ['my-circle-editor-loading', '/my-circle/profile'],
  ]) {
    await openApp({ account, path });
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(name);
  }
});
