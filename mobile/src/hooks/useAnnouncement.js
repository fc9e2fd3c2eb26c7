import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** A screen reader first repeats the pressed control or the typed character, which would interrupt the message. */
const ANNOUNCEMENT_DELAY_MS = 500;

/**
 * Has the screen reader speak `message` when it appears or changes. A falsy `message` is not spoken.
 * On a phone `role="alert"` announces nothing, and `aria-live` works only on an Android `View`.
 */
export function useAnnouncement(message) {
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    if (!message || !isScreenFocused) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message, isScreenFocused]);
}
