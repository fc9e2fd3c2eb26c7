import { dropNextResponse, getTopDialog, openCircleEditor, submitDialog } from '../support/console.mjs';
import { expect, test as base } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createImageFile, pickFiles } from '../support/files.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

const test = base.extend({
  async circle({ server, openConsole }, provide) {
    const { event, administrator, organizer } = await createOrganizedEvent(server);
    await openConsole({ account: organizer, path: `/events/${event.id}/circles` });
    const { id, circleId } = event.findParticipation('星屑ランプ');
    await provide({
      administrator,
      eventId: event.id,
      api: organizer.api,
      path: `/admin/circles/${circleId}`,
      cutPath: `/admin/participations/${id}/cut`,
      productsPath: `/admin/participations/${id}/products`,
    });
  },
});

test('a saved profile keeps the links that were set while its dialog was open', async ({ page, circle }) => {
  await openCircleEditor(page, 'Profile');
  await page.getByLabel('Profile text').fill('Night scenes');
  await circle.api.put(`${circle.path}/profile`, { links: ['@lamp'] });

  await submitDialog(page, 'Save');

  expect(await circle.api.get(`${circle.path}/profile`)).toMatchObject({
    bio: 'Night scenes',
    links: ['@lamp'],
  });
});

test('a saved title keeps the price that was set while its dialog was open', async ({ page, circle }) => {
  const { products } = await circle.api.put(circle.productsPath, {
    products: [{ title: 'Book', priceYen: 500 }],
  });
  await openCircleEditor(page, 'Products');
  await page.getByLabel('Title').fill('Second edition');
  await circle.api.put(circle.productsPath, { products: [{ ...products[0], priceYen: 800 }] });

  await submitDialog(page, 'Save');

  expect((await circle.api.get(circle.productsPath)).products).toMatchObject([
    { title: 'Second edition', priceYen: 800 },
  ]);
});

test('an artwork that is saved again after a lost response is added once', async ({ page, circle }) => {
  await openCircleEditor(page, 'Artworks');
  await getButton(page, 'Add artwork').click();
  await page.getByLabel('Title').fill('Star map');
  await pickFiles(getButton(page, 'Choose image'), await createImageFile());
  await expect(page.getByRole('img', { name: 'Image 1' })).toBeVisible();
  await dropNextResponse(page, '**/artworks?*');
  await getButton(page, 'Save').click();
  await expect(getTopDialog(page).getByRole('alert')).toBeVisible();

  await submitDialog(page, 'Save');

  expect((await circle.api.get(`${circle.path}/artworks`)).artworks).toMatchObject([{ title: 'Star map' }]);
});

test('a cut that another organizer uploaded can be saved unchanged', async ({ page, circle }) => {
  const { api } = circle.administrator;
  const { buffer } = await createImageFile();
  const cutUrl = await api.uploadMedia(buffer, { purpose: 'cut', eventId: circle.eventId });
  await api.put(circle.cutPath, { cutUrl });
  await page.reload();
  await openCircleEditor(page, 'Cut');

  await submitDialog(page, 'Save');

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});
