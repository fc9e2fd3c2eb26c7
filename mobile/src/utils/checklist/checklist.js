/**
 * @typedef {import('@meguri/common/schema').Check} Check
 * @typedef {import('@meguri/common/schema').ShoppingItem} ShoppingItem
 * @typedef {{checks: Record<number, Check>, items: Record<string, ShoppingItem>}} Records
 */

/**
 * New values for fields of one check, or of one shopping item if `itemId` is set.
 * @typedef {{participationId: number, itemId?: string, fields: object}} Change
 */

/**
 * @typedef {Change & {sequence: number, timestamp: number, rejection?: string}} QueuedEdit
 *   `timestamp` is in milliseconds. `rejection` is the server's reason for refusing the edit.
 */

/**
 * One user's state for one event. What the user sees is `queue` replayed over `synced`.
 * @typedef {object} Checklist
 * @property {Records} synced The last pull, plus the edits acknowledged since.
 * @property {QueuedEdit[]} queue In `sequence` order.
 * @property {Record<number, string>} knownSpaceCodes The space code that the user last saw for each check.
 */

const NEW_CHECK = {
  checked: false,
  colorLabel: 'red',
  memo: '',
  sortOrder: 0,
  visited: false,
  day: null,
  circleName: null,
  withdrawnAt: null,
};
const NEW_ITEM = { productId: null, title: '', priceYen: 0, quantity: 1, status: 'planned', deleted: false };

/** @type {Checklist} */
export const EMPTY_CHECKLIST = { synced: { checks: {}, items: {} }, queue: [], knownSpaceCodes: {} };

/** `EMPTY_CHECKLIST.synced` stands for records that were never stored. A pull replaces it, even an empty one. */
export function hasPulled(checklist) {
  return checklist.synced !== EMPTY_CHECKLIST.synced;
}

/** Identifies the check or shopping item that `change` edits. */
export function getRecordKey(change) {
  return change.itemId ?? change.participationId;
}

export function isRemoval({ fields }) {
  return fields.checked === false || fields.deleted === true;
}

/**
 * @param {Records} records
 * @param {QueuedEdit[]} edits
 * @returns {Records}
 */
export function applyEdits(records, edits) {
  const checks = { ...records.checks };
  const items = edits.some((edit) => edit.itemId) ? { ...records.items } : records.items;
  for (const { participationId, itemId, fields, timestamp } of edits) {
    const record = itemId
      ? (items[itemId] ?? { ...NEW_ITEM, id: itemId, participationId })
      : (checks[participationId] ?? { ...NEW_CHECK, participationId });
    const isOlder = timestamp < Date.parse(record.updatedAt);
    const updatedAt = isOlder ? record.updatedAt : new Date(timestamp).toISOString();

    if (itemId) items[itemId] = { ...record, ...fields, updatedAt };
    else checks[participationId] = { ...record, ...fields, updatedAt };
  }
  return { checks, items };
}

/** @returns {Records} The records as the user sees them, including unchecked and deleted ones. */
export function getLocalRecords(checklist) {
  return applyEdits(checklist.synced, checklist.queue);
}

/** Returns the checked checks of `checksById` by sortOrder. Two phones can assign the same one. */
export function listCheckedChecks(checksById) {
  return Object.values(checksById)
    .filter((check) => check.checked)
    .sort(
      (first, second) => first.sortOrder - second.sortOrder || first.participationId - second.participationId,
    );
}

/** Returns `serverNow`, or the first millisecond after every timestamp in `checklist` if that is later. */
export function getNextTimestamp({ synced, queue }, serverNow) {
  let timestamp = serverNow;
  for (const record of [...Object.values(synced.checks), ...Object.values(synced.items)]) {
    timestamp = Math.max(timestamp, Date.parse(record.updatedAt) + 1);
  }
  for (const edit of queue) timestamp = Math.max(timestamp, edit.timestamp + 1);
  return timestamp;
}
