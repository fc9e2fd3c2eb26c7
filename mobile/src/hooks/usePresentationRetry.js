import { useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/** Longer than a screen transition followed by the modal's fade. */
const PRESENTATION_TIMEOUT_MS = 1500;

/**
 * iOS refuses to present a modal while another modal or a picker is open. React Native does not try again, and the
 * invisible modal blocks every touch. `modalKey` changes until `onShow` is called, which remounts the `Modal`.
 */
export function usePresentationRetry(isVisible) {
  const [retryCount, setRetryCount] = useState(0);
  const timerRef = useRef(null);

  useLayoutEffect(() => {
    if (!isVisible || Platform.OS !== 'ios') return undefined;
    const timer = setInterval(() => setRetryCount((count) => count + 1), PRESENTATION_TIMEOUT_MS);
    timerRef.current = timer;
    return () => clearInterval(timer);
  }, [isVisible]);

  return { modalKey: retryCount, onShow: () => clearInterval(timerRef.current) };
}
