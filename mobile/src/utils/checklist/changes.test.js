import { createChecksResponse } from '../../../test/catalogFixtures';
import {
  planCheck,
  planCheckUpdate,
  planItemAddition,
  planItemRestoration,
  planItemUpdate,
  planReorder,
} from './changes';
import { EMPTY_CHECKLIST } from './checklist';
import { applyPull } from './syncRules';

function createRecords(checks, items) {
  return applyPull(EMPTY_CHECKLIST, createChecksResponse(checks, items)).synced;
}

test('a new check goes last', () => {
  expect(planCheck(createRecords([{ participationId: 1 }]), 2)).toMatchObject([
    { fields: { sortOrder: 20 } },
  ]);
});

test('a new check carries no memo or visited', () => {
  expect(planCheck(createRecords(), 2, { colorLabel: 'blue' })).toStrictEqual([
    { participationId: 2, fields: { checked: true, colorLabel: 'blue', sortOrder: 10 } },
  ]);
});

test('checking again leaves the memo and the color as they were', () => {
  const records = createRecords([
    { participationId: 1, checked: false, colorLabel: 'blue', memo: 'New book' },
  ]);
  expect(planCheck(records, 1)).toStrictEqual([{ participationId: 1, fields: { checked: true } }]);
});

test('check 1,001 is refused', () => {
  const records = createRecords(Array.from({ length: 1000 }, (_, index) => ({ participationId: index + 1 })));
  expect(() => planCheck(records, 1001)).toThrow('check_limit_reached');
});

test('an update carries only the fields that changed', () => {
  const records = createRecords([{ participationId: 1, colorLabel: 'blue' }]);
  expect(planCheckUpdate(records, 1, { colorLabel: 'blue', visited: true })).toStrictEqual([
    { participationId: 1, fields: { visited: true } },
  ]);
});

test('a memo of 200 code points is accepted', () => {
  expect(planCheckUpdate(createRecords(), 1, { memo: '𠮷'.repeat(200) })).toHaveLength(1);
});

test('a memo of 201 code points is refused', () => {
  expect(() => planCheckUpdate(createRecords(), 1, { memo: '𠮷'.repeat(201) })).toThrow('memo_too_long');
});

test('a reorder sends every sortOrder in steps of 10, changed or not', () => {
  const records = createRecords([{ participationId: 1 }, { participationId: 2 }, { participationId: 3 }]);
  expect(planReorder(records, [2, 1, 3])).toEqual([
    { participationId: 2, fields: { sortOrder: 10 } },
    { participationId: 1, fields: { sortOrder: 20 } },
    { participationId: 3, fields: { sortOrder: 30 } },
  ]);
});

test('a reorder of an outdated list appends the checks that it lacks', () => {
  const records = createRecords([{ participationId: 1 }, { participationId: 2 }]);
  expect(planReorder(records, [2]).map((change) => change.participationId)).toEqual([2, 1]);
});

test('a reorder of an outdated list omits unchecked circles', () => {
  const records = createRecords([{ participationId: 1 }, { participationId: 2, checked: false }]);
  expect(planReorder(records, [2, 1]).map((change) => change.participationId)).toEqual([1]);
});

test('adding a shopping item checks its circle', () => {
  expect(
    planItemAddition(createRecords(), 'item-1', { participationId: 1, title: 'Zine', priceYen: 0 }),
  ).toStrictEqual([
    { participationId: 1, fields: { checked: true, sortOrder: 10 } },
    {
      participationId: 1,
      itemId: 'item-1',
      fields: { title: 'Zine', priceYen: 0, quantity: 1, deleted: false },
    },
  ]);
});

test.each([
  { title: '' },
  { title: 'x'.repeat(101) },
  { priceYen: -1 },
  { priceYen: 0.5 },
  { quantity: 100 },
])('the item update %j is refused', (fields) => {
  const records = createRecords([], [{ participationId: 1, title: 'Zine' }]);
  expect(() => planItemUpdate(records, 'item-1', fields)).toThrow('invalid_item');
});

describe('restoring an item whose product was added again', () => {
  function planRestoration(removedFields) {
    const product = { participationId: 1, productId: 100, title: 'Zine' };
    const records = createRecords(
      [],
      [
        { ...product, ...removedFields, deleted: true },
        { ...product, quantity: 1 },
      ],
    );
    return planItemRestoration(records, records.items['item-1']);
  }

  test.each([
    [2, { quantity: 3, deleted: false }],
    [99, { deleted: false }],
  ])('merges the new item into a quantity of %i, up to the limit', (quantity, expectedFields) => {
    expect(planRestoration({ quantity })).toStrictEqual([
      { participationId: 1, itemId: 'item-1', fields: expectedFields },
      { participationId: 1, itemId: 'item-2', fields: { deleted: true } },
    ]);
  });

  test('keeps a bought item separate', () => {
    expect(planRestoration({ status: 'bought' })).toStrictEqual([
      { participationId: 1, itemId: 'item-1', fields: { deleted: false } },
    ]);
  });
});

test('restoring an item that another phone has restored changes nothing', () => {
  const records = createRecords([], [{ participationId: 1, productId: 100, title: 'Zine' }]);
  expect(planItemRestoration(records, records.items['item-1'])).toEqual([]);
});

describe('setting an item back to planned', () => {
  const product = { participationId: 1, productId: 100, title: 'Zine' };

  test.each(['bought', 'missed'])("from %s merges its product's planned item into it", (status) => {
    const records = createRecords([], [{ ...product, status, quantity: 2 }, product]);
    expect(planItemUpdate(records, 'item-1', { status: 'planned' })).toStrictEqual([
      { participationId: 1, itemId: 'item-1', fields: { status: 'planned', quantity: 3 } },
      { participationId: 1, itemId: 'item-2', fields: { deleted: true } },
    ]);
  });

  test('keeps items without a product separate', () => {
    const item = { participationId: 1, title: 'Zine' };
    const records = createRecords([], [{ ...item, status: 'bought' }, item]);
    expect(planItemUpdate(records, 'item-1', { status: 'planned' })).toStrictEqual([
      { participationId: 1, itemId: 'item-1', fields: { status: 'planned' } },
    ]);
  });

  test('merges nothing into an item that another phone has removed', () => {
    const records = createRecords([], [{ ...product, status: 'bought', deleted: true }, product]);
    expect(planItemUpdate(records, 'item-1', { status: 'planned' })).toStrictEqual([
      { participationId: 1, itemId: 'item-1', fields: { status: 'planned' } },
    ]);
  });
});
