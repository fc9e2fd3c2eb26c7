import isDeepEqual from 'fast-deep-equal';
import { groupBy } from '../groupBy';
import { applyEdits, getNextTimestamp, getRecordKey, hasPulled, isRemoval } from './checklist';

/**
 * @typedef {import('./checklist').Checklist} Checklist
 * @typedef {import('./checklist').QueuedEdit} QueuedEdit
 */

/** The server rejects an `updatedAt` that is further ahead of its clock. */
const MAX_CLOCK_SKEW_MS = 60_000;

export function isTimestampRejection(rejection) {
  return rejection.code === 'timestamp_in_future';
}

/** Assigns new timestamps, in order, to the edits that the server would reject. Equal ones stay equal. */
function reassignFutureTimestamps(checklist, serverTime) {
  const isInFuture = (edit) => edit.timestamp > serverTime + MAX_CLOCK_SKEW_MS;
  if (!checklist.queue.some(isInFuture)) return checklist;

  const otherEdits = checklist.queue.filter((edit) => !isInFuture(edit));
  const firstTimestamp = getNextTimestamp({ ...checklist, queue: otherEdits }, serverTime);
  const newTimestamps = new Map();
  const queue = checklist.queue.map((edit) => {
    if (!isInFuture(edit)) return edit;
    if (!newTimestamps.has(edit.timestamp))
      newTimestamps.set(edit.timestamp, firstTimestamp + newTimestamps.size);
    return { ...edit, timestamp: newTimestamps.get(edit.timestamp) };
  });
  return { ...checklist, queue };
}

/**
 * Replaces the synced records with a `GET /checks` response.
 * @param {Checklist} checklist
 * @returns {Checklist}
 */
export function applyPull(checklist, { serverTime, checks, items }) {
  const pulled = {
    checks: Object.fromEntries(checks.map((check) => [check.participationId, check])),
    items: Object.fromEntries(items.map((item) => [item.id, item])),
  };
  const isUnchanged = hasPulled(checklist) && isDeepEqual(pulled, checklist.synced);
  const synced = isUnchanged ? checklist.synced : pulled;
  return reassignFutureTimestamps({ ...checklist, synced }, Date.parse(serverTime));
}

/** Returns what remains of a rejected `edit` after `settledEdits` of the same record have left the queue. */
function trimSupersededFields(edit, settledEdits) {
  const laterEdits = settledEdits.filter(({ sequence }) => sequence > edit.sequence);
  if (laterEdits.length === 0) return [edit];
  if (laterEdits.some(isRemoval)) return [];

  const fields = Object.entries(edit.fields).filter(
    ([name]) => !laterEdits.some((later) => name in later.fields),
  );
  return fields.length > 0 ? [{ ...edit, fields: Object.fromEntries(fields) }] : [];
}

/**
 * Applies the response to `PUT /checks`. Accepted edits move from the queue to the synced records, so they
 * stay visible if the next pull fails.
 * @param {Checklist} checklist
 * @param {QueuedEdit[]} batch The edits of the request.
 * @param {{index: number, code: string, message: string}[]} rejections
 * @returns {Checklist}
 */
export function applyAcknowledgement(checklist, batch, rejections) {
  const rejectionsBySequence = new Map(
    rejections.map((rejection) => [batch[rejection.index].sequence, rejection]),
  );
  const getFinalRejection = (edit) => {
    const rejection = rejectionsBySequence.get(edit.sequence);
    return rejection && !isTimestampRejection(rejection) ? rejection.message : undefined;
  };

  const acceptedEdits = batch.filter((edit) => !rejectionsBySequence.has(edit.sequence));
  // A refused removal is for a record that the server never stored, and has no row to show "Not synced" on.
  const refusedRemovals = batch.filter((edit) => isRemoval(edit) && getFinalRejection(edit));
  const settledEdits = [...acceptedEdits, ...refusedRemovals];
  const settledSequences = new Set(settledEdits.map((edit) => edit.sequence));
  const settledEditsByRecord = groupBy(settledEdits, getRecordKey);

  const queue = checklist.queue
    .filter((edit) => !settledSequences.has(edit.sequence))
    .map((edit) => (getFinalRejection(edit) ? { ...edit, rejection: getFinalRejection(edit) } : edit))
    .flatMap((edit) =>
      edit.rejection
        ? trimSupersededFields(edit, settledEditsByRecord.get(getRecordKey(edit)) ?? [])
        : [edit],
    );
  return { ...checklist, synced: applyEdits(checklist.synced, acceptedEdits), queue };
}
