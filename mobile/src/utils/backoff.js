const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential retry delay with jitter, so that the phones in a hall do not retry together. */
export function getBackoffDelay(failureCount) {
  const maxDelay = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (maxDelay * (1 + Math.random())) / 2;
}
