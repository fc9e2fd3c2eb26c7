import { useClockValue } from './useClockValue';

const selectTime = (nowMs) => nowMs;

/** Returns the server's current time in milliseconds, updated often enough for dates and application windows. */
export function useNow() {
  return useClockValue(selectTime);
}
