import { getCurrentEventDay } from '@meguri/common/dates';
import { useCallback } from 'react';
import { useClockValue } from './useClockValue';

/** Returns today's day number at the venue, or null outside the dates of `event`. */
export function useCurrentEventDay(event) {
  return useClockValue(useCallback((nowMs) => getCurrentEventDay(event, nowMs), [event]));
}
