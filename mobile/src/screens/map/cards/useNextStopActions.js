import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useThrottledCallback } from 'use-debounce';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../constants/timeouts';
import { useToast } from '../../../context/ToastContext';
import { useCheckActions } from '../../../hooks/useCheckActions';
import { postponeNextStop } from '../../../utils/map/nextStop';

/** "Visited" and "Later" for the first of `stops`. Each moves the map to the following stop and offers Undo. */
export function useNextStopActions({ eventId, checks, stops, onShowStop }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { updateCheck, reorderChecks } = useCheckActions(eventId);
  const [nextStop, followingStop] = stops;

  function advanceRoute(messageKey, revertChange) {
    if (followingStop) onShowStop(followingStop);
    showToast({
      message: t(messageKey, { spaceCode: nextStop.entry.spaceCode }),
      actionLabel: t('common.undo'),
      // At the bottom it would cover the buttons of the card.
      edge: 'top',
      onAction: async () => {
        if (await revertChange()) onShowStop(nextStop);
      },
    });
  }

  async function markVisited() {
    if (!(await updateCheck(nextStop.participationId, { visited: true }))) return;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    advanceRoute('map.visitedToast', () => updateCheck(nextStop.participationId, { visited: false }));
  }

  async function postponeStop() {
    const previousOrder = checks.map((check) => check.participationId);
    if (!(await reorderChecks(postponeNextStop(checks, stops)))) return;
    advanceRoute('map.postponedToast', () => reorderChecks(previousOrder));
  }

  // The card advances within milliseconds, so the second tap of a double tap would apply to the following stop.
  const runAction = useThrottledCallback((action) => action(), DOUBLE_TAP_INTERVAL_MS, { trailing: false });

  return { markVisited: () => runAction(markVisited), postponeStop: () => runAction(postponeStop) };
}
