import { expect, test } from './support/fixtures.mjs';

const ART_BOOK = { title: '夜灯り画集', priceYen: 1200, imageUrl: null, artworkId: null };

/** Opens a circle that sells `ART_BOOK`, and puts one on the shopping list. */
async function addArtBook({ server, openApp }) {
  const event = await server.importEvent();
  const administrator = await server.createAdministrator();
  const productsPath = `/admin/participations/${event.findParticipation('星屑ランプ').id}/products`;
  const { products } = await administrator.api.put(productsPath, { products: [ART_BOOK] });
  const account = await server.signUp();

  const page = await openApp({ account, path: `/events/${event.id}/circles` });
  await page.getByRole('button', { name: /星屑ランプ/ }).click();
  await page.getByRole('button', { name: 'Add 夜灯り画集 to the shopping list' }).click();
  await expect(page.getByRole('checkbox', { name: 'Bought 夜灯り画集' })).toBeVisible();

  const updateProduct = (fields) =>
    administrator.api.put(productsPath, { products: [{ ...ART_BOOK, id: products[0].id, ...fields }] });
  return { page, account, event, updateProduct };
}

async function openShoppingView(page) {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'My checks' }).click();
  await page.getByRole('radio', { name: 'Shopping' }).click();
}

test('two copies of a product count as spent once they are bought', async ({ server, openApp }) => {
  const { page } = await addArtBook({ server, openApp });

  await page.getByRole('button', { name: 'Add another 夜灯り画集' }).click();
  await openShoppingView(page);
  await page.getByRole('checkbox', { name: 'Bought 夜灯り画集' }).click();

  await expect(page.getByRole('group', { name: 'Spent: ¥2,400' })).toBeVisible();
});

test('a free-text item reaches the server', async ({ server, openApp }) => {
  const { page, account, event } = await addArtBook({ server, openApp });

  await page.getByRole('button', { name: 'Add an item' }).click();
  await page.getByRole('textbox', { name: 'Item' }).fill('Sticker');
  await page.getByRole('textbox', { name: 'Price' }).fill('３００');
  await page.getByRole('button', { name: 'One more' }).click();
  await page.getByRole('button', { name: 'Add to list' }).click();

  await expect
    .poll(async () => (await account.api.get(`/checks?eventId=${event.id}`)).items)
    .toMatchObject([
      { title: '夜灯り画集' },
      { title: 'Sticker', priceYen: 300, quantity: 2, productId: null },
    ]);
});

test('an item shows without a refresh that its product sold out', async ({ server, openApp }) => {
  const { page, updateProduct } = await addArtBook({ server, openApp });
  await openShoppingView(page);

  await updateProduct({ soldOut: true });

  await expect(page.getByRole('button', { name: /夜灯り画集.*Sold out/ })).toBeVisible();
});

test('an item keeps its title and price when its product changes', async ({ server, openApp }) => {
  const { page, updateProduct } = await addArtBook({ server, openApp });

  await updateProduct({ title: '改訂版', priceYen: 1500 });
  await expect(page.getByText('改訂版')).toBeVisible();

  await expect(page.getByRole('button', { name: '夜灯り画集 ¥1,200' })).toBeVisible();
});
