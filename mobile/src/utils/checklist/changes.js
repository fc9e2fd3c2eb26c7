import { countCodePoints } from '@meguri/common/text';
import {
  MAX_CHECKS_PER_EVENT,
  MAX_ITEM_PRICE_YEN,
  MAX_ITEM_QUANTITY,
  MAX_ITEM_TITLE_LENGTH,
  MAX_ITEMS_PER_EVENT,
  MAX_MEMO_LENGTH,
} from '../../constants/limits';
import { DataError } from '../dataError';
import { listCheckedChecks } from './checklist';

/*
 * Each `plan` function turns one user action into the changes to queue, given the local records. A change
 * carries only what the user set: a default value would overwrite another phone's edit.
 */

/** @typedef {import('./checklist').Records} Records */

const SORT_ORDER_STEP = 10;

function isIntegerBetween(value, min, max) {
  return Number.isInteger(value) && value >= min && value <= max;
}

function validateItem({ title, priceYen, quantity }) {
  const isValid =
    isIntegerBetween(countCodePoints(title), 1, MAX_ITEM_TITLE_LENGTH) &&
    isIntegerBetween(priceYen, 0, MAX_ITEM_PRICE_YEN) &&
    isIntegerBetween(quantity, 1, MAX_ITEM_QUANTITY);
  if (!isValid) throw new DataError('invalid_item');
}

/** Returns one change with the `fields` that differ from `record`, or none. */
function planFieldChanges(target, record, fields) {
  const changedFields = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && value !== record?.[name],
  );
  return changedFields.length > 0 ? [{ ...target, fields: Object.fromEntries(changedFields) }] : [];
}

/** @param {Records} records */
export function planCheckUpdate(records, participationId, fields) {
  if (countCodePoints(fields.memo ?? '') > MAX_MEMO_LENGTH) {
    throw new DataError('memo_too_long', { values: { limit: MAX_MEMO_LENGTH } });
  }
  return planFieldChanges({ participationId }, records.checks[participationId], fields);
}

/**
 * Checks a circle. It goes to the end of the order unless `fields` has a `sortOrder`.
 * @param {Records} records
 */
export function planCheck(records, participationId, fields = {}) {
  if (records.checks[participationId]?.checked) return planCheckUpdate(records, participationId, fields);

  const checks = listCheckedChecks(records.checks);
  if (checks.length >= MAX_CHECKS_PER_EVENT) {
    throw new DataError('check_limit_reached', { values: { limit: MAX_CHECKS_PER_EVENT } });
  }
  const sortOrder = (checks.at(-1)?.sortOrder ?? 0) + SORT_ORDER_STEP;
  return planCheckUpdate(records, participationId, { checked: true, sortOrder, ...fields });
}

/**
 * Rewrites the sortOrder of every check, changed or not, so that two phones' reorders never interleave.
 * Checks missing from `participationIds` follow in their current order.
 * @param {Records} records
 */
export function planReorder(records, participationIds) {
  const currentIds = listCheckedChecks(records.checks).map((check) => check.participationId);
  return Array.from(new Set([...participationIds, ...currentIds]))
    .filter((participationId) => records.checks[participationId]?.checked)
    .map((participationId, index) => ({
      participationId,
      fields: { sortOrder: (index + 1) * SORT_ORDER_STEP },
    }));
}

function isPlanned(item) {
  return item?.status === 'planned' && !item.deleted;
}

function findPlannedItem(records, productId) {
  return Object.values(records.items).find((item) => item.productId === productId && isPlanned(item));
}

/** Sets `fields` of `item`. If that makes it planned, its product's planned item is merged into it. */
function planItemChanges(records, item, fields) {
  const target = { participationId: item.participationId, itemId: item.id };
  const storedItem = records.items[item.id];
  const updatedItem = { ...item, ...fields };
  const becomesPlanned = isPlanned(updatedItem) && !isPlanned(storedItem);
  const plannedItem = becomesPlanned && item.productId && findPlannedItem(records, item.productId);
  if (!plannedItem) return planFieldChanges(target, storedItem, fields);

  const quantity = Math.min(updatedItem.quantity + plannedItem.quantity, MAX_ITEM_QUANTITY);
  return [
    ...planFieldChanges(target, storedItem, { ...fields, quantity }),
    ...planItemChanges(records, plannedItem, { deleted: true }),
  ];
}

/**
 * Adds a shopping item, or increases the quantity of the planned item with `productId`, and checks its circle.
 * @param {Records} records
 */
export function planItemAddition(
  records,
  itemId,
  { participationId, productId, title, priceYen, quantity = 1 },
) {
  validateItem({ title, priceYen, quantity });
  const plannedItem = productId && findPlannedItem(records, productId);
  if (plannedItem) {
    return [
      ...planCheck(records, participationId),
      ...planItemUpdate(records, plannedItem.id, { quantity: plannedItem.quantity + quantity }),
    ];
  }

  // Deleted items count, as on the server, because their rows remain.
  if (Object.keys(records.items).length >= MAX_ITEMS_PER_EVENT) {
    throw new DataError('item_limit_reached', { values: { limit: MAX_ITEMS_PER_EVENT } });
  }

  const fields = { productId: productId ?? undefined, title, priceYen, quantity, deleted: false };
  return [
    ...planCheck(records, participationId),
    ...planFieldChanges({ participationId, itemId }, null, fields),
  ];
}

/** @param {Records} records */
export function planItemUpdate(records, itemId, fields) {
  const item = records.items[itemId];
  if (!item) return [];

  if (!fields.deleted) validateItem({ ...item, ...fields });
  return planItemChanges(records, item, fields);
}

/**
 * Undoes the removal of `item`. Removing it also deleted its rejected edits, so their fields are set again.
 * @param {Records} records
 */
export function planItemRestoration(records, item) {
  const { productId, title, priceYen, quantity, status } = item;
  const fields = { productId: productId ?? undefined, title, priceYen, quantity, status, deleted: false };
  return planItemChanges(records, item, fields);
}
