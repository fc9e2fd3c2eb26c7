import { Mutex } from 'async-mutex';

/** Runs the tasks of one event one at a time. An update receives an `AbortSignal`. */
export function createEventTaskQueue() {
  const mutex = new Mutex();
  let controller = new AbortController();
  let waitingUpdate = null;
  let runLatestUpdate = null;

  function abortTasks() {
    controller.abort();
    controller = new AbortController();
    waitingUpdate = null;
  }

  /**
   * Calls that arrive while an update is queued share that update. It calls the last `runUpdate`, because an earlier
   * one can belong to a session that has ended.
   */
  function enqueueUpdate(runUpdate) {
    const { signal } = controller;
    runLatestUpdate = runUpdate;
    waitingUpdate ??= mutex.runExclusive(async () => {
      if (signal.aborted) return;
      waitingUpdate = null;
      await runLatestUpdate(signal);
    });
    return waitingUpdate;
  }

  /** Aborts the running and waiting updates, and calls `runTask` once they have ended. */
  function runPreemptingTask(runTask) {
    abortTasks();
    return mutex.runExclusive(runTask);
  }

  return { enqueueUpdate, runPreemptingTask, abortTasks };
}
