import { Mutex } from 'async-mutex';

/** Runs the tasks of one saved event one at a time. An update receives an `AbortSignal`. */
export function createEventTaskQueue() {
  const mutex = new Mutex();
  let controller = new AbortController();
  let waitingUpdate = null;

  function abortTasks() {
    controller.abort();
    controller = new AbortController();
    waitingUpdate = null;
  }

  /** Calls that arrive while an update is waiting for its turn share that update. */
  function enqueueUpdate(update) {
    const { signal } = controller;
    waitingUpdate ??= mutex.runExclusive(async () => {
      if (signal.aborted) return;
      waitingUpdate = null;
      await update(signal);
    });
    return waitingUpdate;
  }

  /** Aborts the running and waiting updates, and runs `task` once they have ended. */
  function abortAndRun(task) {
    abortTasks();
    return mutex.runExclusive(task);
  }

  return { enqueueUpdate, abortAndRun, abortTasks };
}
