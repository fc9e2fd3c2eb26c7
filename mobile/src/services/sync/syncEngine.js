import { getBackoffDelay } from '../../utils/backoff';
import { selectBatch } from '../../utils/checklist/editQueue';
import { applyAcknowledgement, applyPull, isTimestampRejection } from '../../utils/checklist/syncRules';
import { fetchChecks, sendEdits } from '../checks';

/**
 * Syncs one user's checklists with the server. Each event syncs independently, one sync at a time.
 * @param {object} dependencies
 * @param {import('axios').AxiosInstance} dependencies.api Authenticated as the user of `store`.
 * @param {import('./checklistStore').ChecklistStore} dependencies.store
 * @param {ReturnType<import('./serverClock').createServerClock>} dependencies.clock
 * @param {(failureCount: number) => number} [dependencies.getRetryDelay]
 * @param {(eventId: number) => void} [dependencies.onSynced]
 */
export function createSyncEngine({ api, store, clock, getRetryDelay = getBackoffDelay, onSynced }) {
  const syncStates = new Map();
  let isStopped = false;

  function getSyncState(eventId) {
    if (!syncStates.has(eventId)) {
      syncStates.set(eventId, { promise: null, isRequested: false, failureCount: 0, retryTimer: null });
    }
    return syncStates.get(eventId);
  }

  // After sign-out a late response must not write the user's data again, nor a request carry their edits.
  function throwIfStopped() {
    if (isStopped) throw new Error('The sync engine is stopped');
  }

  async function pullChecks(eventId) {
    throwIfStopped();
    const response = await fetchChecks(api, eventId);
    await clock.updateOffset(response.serverTime);
    throwIfStopped();
    await store.updateChecklist(eventId, (checklist) => applyPull(checklist, response));
  }

  /** Sends one request's worth of the queue. Resolves to false if there was nothing to send. */
  async function sendBatch(eventId) {
    const batch = selectBatch(await store.getChecklist(eventId));
    if (batch.length === 0) return false;

    throwIfStopped();
    const rejections = await sendEdits(api, batch);
    throwIfStopped();
    await store.updateChecklist(eventId, (checklist) => applyAcknowledgement(checklist, batch, rejections));
    // These edits stay queued, and the pull that starts the retry assigns new timestamps.
    if (rejections.some(isTimestampRejection)) throw new Error('The server rejected a future updatedAt');
    return true;
  }

  async function runSync(eventId) {
    await pullChecks(eventId);
    let batchCount = 0;
    while (await sendBatch(eventId)) batchCount += 1;
    if (batchCount > 0) await pullChecks(eventId);
  }

  function scheduleRetry(eventId, error) {
    // After a 401 the queue waits for the user's next session.
    if (isStopped || error.status === 401) return;
    const state = getSyncState(eventId);
    state.failureCount += 1;
    state.retryTimer = setTimeout(() => syncEvent(eventId), getRetryDelay(state.failureCount));
  }

  async function runRequestedSyncs(eventId) {
    const state = getSyncState(eventId);
    let error;
    while (state.isRequested) {
      state.isRequested = false;
      error = await runSync(eventId).then(
        () => null,
        (syncError) => syncError,
      );
    }
    state.promise = null;

    if (error) {
      scheduleRetry(eventId, error);
    } else {
      state.failureCount = 0;
      onSynced?.(eventId);
    }
    return { error };
  }

  /**
   * Starts a sync, or one more after the sync in progress. A failure is retried with backoff.
   * @returns {Promise<{error: Error | null}>} Never rejects.
   */
  function syncEvent(eventId) {
    const state = getSyncState(eventId);
    clearTimeout(state.retryTimer);
    state.isRequested = true;
    state.promise ??= runRequestedSyncs(eventId);
    return state.promise;
  }

  /** Resolves like `syncEvent`, but requests no further sync if one is in progress. */
  function joinSync(eventId) {
    return getSyncState(eventId).promise ?? syncEvent(eventId);
  }

  function startSync() {
    isStopped = false;
  }

  function stopSync() {
    isStopped = true;
    for (const state of syncStates.values()) clearTimeout(state.retryTimer);
  }

  return { syncEvent, joinSync, startSync, stopSync };
}
