import { listShoppingRows } from './shoppingRows';

const CHECKS = [
  { participationId: 1, day: 2 },
  { participationId: 2, day: 1 },
  { participationId: 3, day: 1 },
];

test('shopping rows are grouped in day order, below the totals of their day', () => {
  const items = [1, 3].map((participationId) => ({
    participationId,
    priceYen: 500,
    quantity: participationId,
  }));

  expect(listShoppingRows(CHECKS, items)).toMatchObject([
    { day: 1, totals: { plannedYen: 1500 } },
    { participationId: 3 },
    { day: 2, totals: { plannedYen: 500 } },
    { participationId: 1 },
  ]);
});

test('a check without items has no shopping row', () => {
  expect(listShoppingRows(CHECKS, [])).toEqual([]);
});
