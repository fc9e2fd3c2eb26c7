import { useEffect, useState } from 'react';
import { getBackoffDelay } from '../utils/backoff';
import { useIsOffline } from './useSyncStatus';
import { useValueChange } from './useValueChange';

const FIRST_ATTEMPT = { retryCount: 0, hasFailed: false };

/**
 * Retries a failed load of `uri` with backoff, while the server is reachable. expo-image does not retry by itself,
 * so pass `retryCount` as the image's `key` and `handleError` as its `onError`.
 */
export function useImageRetry(uri) {
  const isOffline = useIsOffline();
  const [{ retryCount, hasFailed }, setAttempt] = useState(FIRST_ATTEMPT);
  useValueChange(uri, () => setAttempt(FIRST_ATTEMPT));

  useEffect(() => {
    if (!hasFailed || isOffline) return undefined;
    const nextAttempt = { retryCount: retryCount + 1, hasFailed: false };
    const timer = setTimeout(() => setAttempt(nextAttempt), getBackoffDelay(nextAttempt.retryCount));
    return () => clearTimeout(timer);
  }, [retryCount, hasFailed, isOffline]);

  return { retryCount, handleError: () => setAttempt({ retryCount, hasFailed: true }) };
}
