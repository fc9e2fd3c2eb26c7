import { calculateTotals, listItemsOfChecks } from './shoppingTotals';

test('totals are price times quantity, by status', () => {
  const items = [
    { priceYen: 800, quantity: 2, status: 'bought' },
    { priceYen: 300, quantity: 3, status: 'planned' },
    { priceYen: 500, quantity: 1, status: 'missed' },
  ];

  expect(calculateTotals(items)).toEqual({
    plannedYen: 3000,
    spentYen: 1600,
    remainingYen: 900,
    missedYen: 500,
  });
});

test('the items of an unchecked circle are left out', () => {
  const items = [{ participationId: 1 }, { participationId: 2 }];

  expect(listItemsOfChecks(items, [{ participationId: 2 }])).toEqual([{ participationId: 2 }]);
});
