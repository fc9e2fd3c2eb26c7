import { checkCircles } from './support/builders.mjs';
import { createImageFile } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';

/** Saves an event whose one checked circle has a product image, without opening that circle. */
async function saveEvent({ server, openApp }) {
  const event = await server.importEvent();
  const { api } = await server.createAdministrator();
  const { buffer } = await createImageFile({ width: 900, height: 1280 });
  const imageUrl = await api.uploadMedia(buffer, { purpose: 'product' });
  await api.put(`/admin/participations/${event.findParticipation('星屑ランプ').id}/products`, {
    products: [{ title: '夜灯り画集', priceYen: 1200, imageUrl, artworkId: null }],
  });
  const account = await server.signUp();
  await checkCircles(account, event, [{ name: '星屑ランプ' }]);

  const page = await openApp({ account, path: `/events/${event.id}/circles` });
  await expect(page.getByRole('checkbox', { name: 'Check 星屑ランプ' })).toBeChecked();
  await page.getByRole('button', { name: 'Save for offline' }).click();
  await page.getByRole('button', { name: /^Download \d+\sKB$/ }).click();
  await expect(page.getByRole('heading', { name: 'Saved offline' })).toBeVisible();
  return page;
}

test('a product image that was never viewed opens after a restart while every request hangs', async ({
  server,
  openApp,
}) => {
  const page = await saveEvent({ server, openApp });

  await page.route(`${server.url}/**`, () => {});
  await page.reload();
  await page.getByRole('button', { name: /星屑ランプ/ }).click();
  await page.getByRole('button', { name: '夜灯り画集 ¥1,200' }).click();

  await expect(page.getByRole('img', { name: 'Sample' }).last()).toHaveJSProperty('naturalWidth', 900);
});
