/** @typedef {Generator<number, any>} Task Yields its progress (0 to 1) wherever it may be suspended. */

const TIME_SLICE_MS = 12;

// React Native's AbortSignal has no `throwIfAborted`.
function throwIfAborted(signal) {
  if (!signal?.aborted) return;
  const error = new Error('The route computation was aborted by its signal.');
  error.name = 'AbortError';
  throw error;
}

/**
 * Runs `task` to completion and returns to the event loop after every `TIME_SLICE_MS`.
 * Rejects with an error named `AbortError` once `signal` is aborted.
 * @param {Task} task
 * @param {{signal?: AbortSignal, onProgress?: (progress: number) => void}} options
 */
export async function runInTimeSlices(task, { signal, onProgress }) {
  throwIfAborted(signal);
  let deadline = performance.now() + TIME_SLICE_MS;
  let step = task.next();
  while (!step.done) {
    if (performance.now() >= deadline) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      throwIfAborted(signal);
      deadline = performance.now() + TIME_SLICE_MS;
    }
    step = task.next();
  }
  onProgress?.(1);
  return step.value;
}

/** Runs `task` as the part of a larger task whose progress goes from `start` to `end`. */
export function* scaleProgress(task, start, end) {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
