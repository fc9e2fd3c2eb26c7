import { getNextTimestamp, getRecordKey, isRemoval } from './checklist';

/** @typedef {import('./checklist').Checklist} Checklist */

const MAX_EDITS_PER_REQUEST = 1000;

function setsOnlySortOrder({ fields }) {
  return 'sortOrder' in fields && Object.keys(fields).length === 1;
}

/**
 * Queues the changes of one user action under one timestamp. A reorder replaces queued reorders, and removing
 * a record deletes its rejected edits.
 * @param {Checklist} checklist
 * @param {import('./checklist').Change[]} changes
 * @returns {Checklist}
 */
export function enqueueChanges(checklist, changes, serverNow) {
  if (changes.length === 0) return checklist;

  const reorderedKeys = new Set(changes.filter(setsOnlySortOrder).map(getRecordKey));
  const removedKeys = new Set(changes.filter(isRemoval).map(getRecordKey));
  const isSuperseded = (edit) =>
    (reorderedKeys.has(getRecordKey(edit)) && setsOnlySortOrder(edit)) ||
    (removedKeys.has(getRecordKey(edit)) && edit.rejection);

  const timestamp = getNextTimestamp(checklist, serverNow);
  const firstSequence = (checklist.queue.at(-1)?.sequence ?? 0) + 1;
  const edits = changes.map((change, index) => ({ ...change, sequence: firstSequence + index, timestamp }));
  return { ...checklist, queue: [...checklist.queue.filter((edit) => !isSuperseded(edit)), ...edits] };
}

/** Makes the rejected edits of one record sendable again. They keep their timestamps. */
export function clearRejections(checklist, recordKey) {
  const queue = checklist.queue.map((edit) =>
    edit.rejection && getRecordKey(edit) === recordKey ? { ...edit, rejection: undefined } : edit,
  );
  return { ...checklist, queue };
}

/** Returns the edits of the next request. */
export function selectBatch(checklist) {
  return checklist.queue.filter((edit) => !edit.rejection).slice(0, MAX_EDITS_PER_REQUEST);
}
