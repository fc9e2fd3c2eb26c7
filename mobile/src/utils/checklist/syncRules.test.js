import { createChecksResponse } from '../../../test/catalogFixtures';
import { EMPTY_CHECKLIST } from './checklist';
import { createChecklistView } from './checklistView';
import { clearRejections, enqueueChanges, selectBatch } from './editQueue';
import { applyAcknowledgement, applyPull } from './syncRules';

const NOW = Date.parse('2027-04-10T01:00:00.000Z');
const LIMIT_REJECTION = { index: 0, code: 'check_limit_reached', message: 'Too many checks.' };

function pullChecks(checklist, checks) {
  return applyPull(checklist, { ...createChecksResponse(checks), serverTime: new Date(NOW).toISOString() });
}

function enqueueEdit(checklist, fields, serverNow = NOW) {
  return enqueueChanges(checklist, [{ participationId: 1, fields }], serverNow);
}

function enqueueReorder(checklist, participationIds, serverNow = NOW) {
  const changes = participationIds.map((participationId, index) => ({
    participationId,
    fields: { sortOrder: index },
  }));
  return enqueueChanges(checklist, changes, serverNow);
}

function acknowledgeQueue(checklist, rejections = []) {
  return applyAcknowledgement(checklist, selectBatch(checklist), rejections);
}

function getCheck(checklist) {
  return createChecklistView(checklist, () => undefined).checksById[1];
}

function listTimestampOffsets(checklist) {
  return checklist.queue.map((edit) => edit.timestamp - NOW);
}

describe('timestamps', () => {
  test('an edit is later than a pulled check that is ahead of the clock', () => {
    const checklist = pullChecks(EMPTY_CHECKLIST, [
      { participationId: 2, updatedAt: '2027-04-10T01:00:02.000Z' },
    ]);
    expect(listTimestampOffsets(enqueueEdit(checklist, { memo: 'a' }))).toEqual([2001]);
  });

  test('an edit is later than the queue after the clock goes back', () => {
    const checklist = enqueueEdit(EMPTY_CHECKLIST, { memo: 'a' });
    expect(listTimestampOffsets(enqueueEdit(checklist, { memo: 'b' }, NOW - 5000))).toEqual([0, 1]);
  });

  test('a pull reassigns future timestamps in order', () => {
    const edited = enqueueEdit(EMPTY_CHECKLIST, { memo: 'a' }, NOW + 60_001);
    const checklist = enqueueEdit(edited, { memo: 'b' }, NOW + 900_000);
    expect(listTimestampOffsets(pullChecks(checklist, []))).toEqual([0, 1]);
  });

  test('a pull keeps equal future timestamps equal', () => {
    const checklist = enqueueReorder(EMPTY_CHECKLIST, [1, 2], NOW + 60_001);
    expect(listTimestampOffsets(pullChecks(checklist, []))).toEqual([0, 0]);
  });

  test('a pull keeps a timestamp that is exactly 60 s ahead', () => {
    const checklist = enqueueEdit(EMPTY_CHECKLIST, { memo: 'a' }, NOW + 60_000);
    expect(listTimestampOffsets(pullChecks(checklist, []))).toEqual([60_000]);
  });
});

describe('the queue', () => {
  test('is replayed over pulled state', () => {
    const checklist = enqueueEdit(EMPTY_CHECKLIST, { memo: 'local' });
    const pulled = pullChecks(checklist, [{ participationId: 1, colorLabel: 'blue', memo: 'remote' }]);
    expect(getCheck(pulled)).toMatchObject({ colorLabel: 'blue', memo: 'local' });
  });

  test('keeps an edit made while a batch was in flight', () => {
    const sent = enqueueEdit(EMPTY_CHECKLIST, { checked: true, memo: 'a' });
    const checklist = applyAcknowledgement(enqueueEdit(sent, { memo: 'b' }), selectBatch(sent), []);
    expect(checklist.queue).toMatchObject([{ fields: { memo: 'b' } }]);
  });

  test('leaves an acknowledged edit visible before the next pull', () => {
    const checklist = acknowledgeQueue(enqueueEdit(EMPTY_CHECKLIST, { checked: true, memo: 'a' }));
    expect(getCheck(checklist).memo).toBe('a');
  });

  test('drops an earlier reorder, but not the check that set a sortOrder', () => {
    const checked = enqueueEdit(EMPTY_CHECKLIST, { checked: true, sortOrder: 10 });
    const checklist = enqueueReorder(enqueueReorder(checked, [1, 2]), [2, 1]);
    expect(checklist.queue).toMatchObject([
      { participationId: 1, fields: { checked: true } },
      { participationId: 2, fields: { sortOrder: 0 } },
      { participationId: 1, fields: { sortOrder: 1 } },
    ]);
  });

  test('keeps a reorder that replaced the one in flight', () => {
    const sent = enqueueReorder(EMPTY_CHECKLIST, [1, 2]);
    const checklist = applyAcknowledgement(enqueueReorder(sent, [2, 1]), selectBatch(sent), []);
    expect(checklist.queue.map((edit) => edit.participationId)).toEqual([2, 1]);
  });

  test('is sent at most 1,000 edits at a time', () => {
    const participationIds = Array.from({ length: 1001 }, (_, index) => index + 1);
    expect(selectBatch(enqueueReorder(EMPTY_CHECKLIST, participationIds))).toHaveLength(1000);
  });
});

describe('a rejected edit', () => {
  const queued = enqueueEdit(EMPTY_CHECKLIST, { checked: true, colorLabel: 'green' });
  const rejected = acknowledgeQueue(queued, [LIMIT_REJECTION]);

  test('still shows, with the reason', () => {
    expect(getCheck(rejected)).toMatchObject({ colorLabel: 'green', syncError: 'Too many checks.' });
  });

  test('is not sent again by itself', () => {
    expect(selectBatch(rejected)).toEqual([]);
  });

  test('is sent again with its timestamp on Retry', () => {
    expect(selectBatch(clearRejections(rejected, 1))).toMatchObject([{ timestamp: NOW }]);
  });

  test('stays queued if only its timestamp was refused', () => {
    const checklist = acknowledgeQueue(queued, [{ index: 0, code: 'timestamp_in_future', message: 'Clock' }]);
    expect(selectBatch(checklist)).toHaveLength(1);
  });

  test('is deleted by unchecking', () => {
    expect(enqueueEdit(rejected, { checked: false }).queue).toMatchObject([{ fields: { checked: false } }]);
  });

  test('is deleted by an uncheck in the same batch', () => {
    expect(acknowledgeQueue(enqueueEdit(queued, { checked: false }), [LIMIT_REJECTION]).queue).toEqual([]);
  });

  test('leaves nothing queued when its uncheck is refused too', () => {
    const rejection = { index: 0, code: 'participation_not_found', message: 'Not found.' };
    expect(acknowledgeQueue(enqueueEdit(rejected, { checked: false }), [rejection]).queue).toEqual([]);
  });

  test('does not hide a later accepted value', () => {
    const checklist = acknowledgeQueue(enqueueEdit(rejected, { colorLabel: 'blue' }));
    expect(getCheck(checklist)).toMatchObject({ colorLabel: 'blue', syncError: 'Too many checks.' });
  });
});
