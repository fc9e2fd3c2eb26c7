/** For work that nobody awaits and that runs again at its next trigger, such as the next sync. */
export function runInBackground(promise) {
  promise.catch((error) => {
    const isExpected = error.isRetryable || error.code === 'cancelled';
    if (!isExpected) console.warn('Background data task failed', error);
  });
}
