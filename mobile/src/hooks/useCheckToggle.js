import * as Haptics from 'expo-haptics';
import { useCheckActions } from './useCheckActions';
import { useCheck } from './useChecks';

/** Returns one participation's check, or null, and a function that checks or unchecks it with a haptic. */
export function useCheckToggle(eventId, participationId) {
  const check = useCheck(eventId, participationId);
  const { checkCircle, uncheckCircle } = useCheckActions(eventId);

  function toggleCheck() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    return check ? uncheckCircle(participationId) : checkCircle(participationId);
  }

  return { check, toggleCheck };
}
