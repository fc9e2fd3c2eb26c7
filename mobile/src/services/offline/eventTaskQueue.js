import { Mutex } from 'async-mutex';

/** Runs the tasks of one event one at a time. An update receives an `AbortSignal`. */
function createEventTaskQueue() {
  const mutex = new Mutex();
  let controller = new AbortController();
  let queuedUpdate = null;
  let runLatestUpdate = null;

  function abortTasks() {
    controller.abort();
    controller = new AbortController();
    queuedUpdate = null;
  }

  /**
   * Calls that arrive while an update is queued share that update. It calls the last `runUpdate`, because an earlier
   * one can belong to a session that has ended.
   */
  function enqueueUpdate(runUpdate) {
    const { signal } = controller;
    runLatestUpdate = runUpdate;
    queuedUpdate ??= mutex.runExclusive(async () => {
      if (signal.aborted) return;
      queuedUpdate = null;
      await runLatestUpdate(signal);
    });
    return queuedUpdate;
  }

  /** Aborts the running and queued updates, and calls `runTask` once they have ended. */
  function runPreemptingTask(runTask) {
    abortTasks();
    return mutex.runExclusive(runTask);
  }

  return { enqueueUpdate, runPreemptingTask, abortTasks };
}

/** Holds one task queue per event, created on first use. */
export function createEventTaskQueues() {
  const queuesByEventId = new Map();

  function getTaskQueue(eventId) {
    if (!queuesByEventId.has(eventId)) queuesByEventId.set(eventId, createEventTaskQueue());
    return queuesByEventId.get(eventId);
  }

  function abortAllTasks() {
    for (const taskQueue of queuesByEventId.values()) taskQueue.abortTasks();
  }

  return { getTaskQueue, abortAllTasks };
}
