import { screen } from '@testing-library/react-native';
import { createChecksResponse } from '../../../../test/catalogFixtures';
import { fillField, pressButton, pressControl } from '../../../../test/interactions';
import { renderMyChecks } from '../../../../test/renderMyChecks';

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

test('shows the totals of each day', async () => {
  await renderShoppingView();

  await screen.findByRole('heading', { name: 'Day 2' });
  const [firstDay, secondDay] = screen.getAllByTestId('day-totals');
  expect(firstDay).toHaveTextContent(/¥600 planned.*¥0 spent.*¥600 to buy/);
  expect(secondDay).toHaveTextContent(/¥1,500 planned.*¥1,500 spent.*¥0 to buy/);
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

test("an open form keeps its input when another phone removes the circle's last item", async () => {
  const { routes, sendLiveUpdate } = await renderShoppingView();
  await pressButton('Postcard');
  await fillField('Item', 'Postcard set');

  routes['GET /checks'] = createChecksResponse(CHECKS, [{ ...ITEMS[0], deleted: true }, ITEMS[1]]);
  await sendLiveUpdate({ type: 'checks', eventId: 1 });
  await screen.findByLabelText('Still to buy: ¥0', { includeHiddenElements: true });

  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Postcard set');
});
