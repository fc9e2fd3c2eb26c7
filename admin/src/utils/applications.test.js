import { predictMatch } from './applications';

const UNPAID = { status: 'submitted_unpaid', feeYen: 7000, receivedYen: 0, manuallyConfirmedYen: 0 };
const CONFIRMED_MANUALLY = { status: 'paid', feeYen: 7000, receivedYen: 7000, manuallyConfirmedYen: 7000 };

test('a short deposit leaves the difference to pay', () => {
  expect(predictMatch(6780, UNPAID, false)).toEqual({ outcome: 'short', amountYen: 220 });
});

test('the remainder completes a partial payment', () => {
  expect(predictMatch(220, { ...UNPAID, receivedYen: 6780 }, false).outcome).toBe('exact');
});

test('a deposit above the fee leaves the excess to refund', () => {
  expect(predictMatch(8000, UNPAID, false)).toEqual({ outcome: 'excess', amountYen: 1000 });
});

test('a deposit for a cancelled application is refunded whole', () => {
  expect(predictMatch(6780, { ...UNPAID, status: 'cancelled' }, false)).toEqual({
    outcome: 'refund',
    amountYen: 6780,
  });
});

test('a deposit that was confirmed manually is already recorded', () => {
  expect(predictMatch(7000, CONFIRMED_MANUALLY, false).outcome).toBe('recorded');
});

test('a deposit in addition to a manual confirmation is refunded whole', () => {
  expect(predictMatch(7000, CONFIRMED_MANUALLY, true)).toEqual({ outcome: 'refund', amountYen: 7000 });
});
