import { useEffect, useState } from 'react';
import { useServerClock } from './useEvents';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the server's current time in milliseconds, updated often enough for dates and application windows. */
export function useNow() {
  const getServerNow = useServerClock();
  const [nowMs, setNowMs] = useState(getServerNow);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(getServerNow()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getServerNow]);

  return nowMs;
}
