import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../../../test/interactions';
import { renderMyChecks } from '../../../../test/renderMyChecks';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const CHECKS = [{ participationId: 1 }, { participationId: 4 }];
const ITEMS = [
  { participationId: 1, productId: 100, title: 'Postcard', priceYen: 300, quantity: 2 },
  { participationId: 4, title: 'Album', priceYen: 1500, status: 'bought' },
];

async function renderShoppingView() {
  const app = await renderMyChecks({ checks: CHECKS, items: ITEMS });
  await pressControl('radio', 'Shopping');
  return app;
}

async function startNewItem(title) {
  const app = await renderMyChecks({ checks: CHECKS });
  await pressButton('Lamp');
  await pressButton('Add an item');
  await fillField('Item', title);
  return app;
}

test('shows the totals of each day', async () => {
  await renderShoppingView();

  expect(await screen.findByText('¥600 planned · ¥0 spent · ¥600 to buy')).toBeOnTheScreen();
  expect(await screen.findByText('¥1,500 planned · ¥1,500 spent · ¥0 to buy')).toBeOnTheScreen();
});

test('marks an item whose product is sold out', async () => {
  await renderShoppingView();

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
});

test('a missed item is no longer to buy', async () => {
  await renderShoppingView();

  await pressControl('checkbox', 'Missed Postcard');

  expect(await screen.findByLabelText('Still to buy: ¥0')).toBeOnTheScreen();
});

test('a changed quantity changes the total', async () => {
  await renderShoppingView();

  await pressButton('Postcard');
  await pressButton('One more');
  await pressButton('Save');

  expect(await screen.findByLabelText('Still to buy: ¥900')).toBeOnTheScreen();
});

test('a removed item can be restored', async () => {
  await renderShoppingView();
  await pressButton('Postcard');
  await pressButton('Remove item');
  await screen.findByLabelText('Still to buy: ¥0');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Still to buy: ¥600')).toBeOnTheScreen();
});

test("Undo in a check's sheet restores an item that the server had rejected", async () => {
  const { routes } = await startNewItem('Sticker');
  routes['PUT /checks'] = { rejections: [{ index: 0, code: 'item_limit_reached', message: 'Refused.' }] };
  await pressButton('Add to list');
  await screen.findByText('Not synced. Refused.');
  const sheet = within(screen.getByTestId('modal'));
  await fireEventAsync.press(sheet.getByText('Sticker'));
  await pressButton('Remove item');

  await fireEventAsync.press(await sheet.findByText('Undo'));

  expect(await screen.findByRole('checkbox', { name: 'Bought Sticker' })).toBeOnTheScreen();
});

test('an item needs no price', async () => {
  await startNewItem('Free paper');

  await pressButton('Add to list');

  expect(await screen.findByRole('checkbox', { name: 'Bought Free paper' })).toBeOnTheScreen();
});

test('a price above the limit is refused', async () => {
  await startNewItem('Painting');
  await fillField('Price in yen', '100001');

  await pressButton('Add to list');

  expect(await screen.findByRole('alert')).toHaveTextContent(/100,000/);
});

test('closing the form asks before it discards typed text', async () => {
  await renderShoppingView();
  await pressButton('Postcard');
  await fillField('Item', 'Postcard set');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('a failed save keeps the typed text', async () => {
  const { adapters } = await startNewItem('Sticker');
  adapters.sqlite.setDiskFull(true);

  await pressButton('Add to list');

  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Sticker');
});
