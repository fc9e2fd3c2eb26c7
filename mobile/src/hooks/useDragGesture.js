import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const ACTIVATION_OFFSETS = [-10, 10];

/**
 * Returns a `ReorderableList`'s `panGesture`. Only vertical movement activates it, which leaves the horizontal
 * swipe-back to the navigator. Activation cancels the current press, so `activateAfterLongPress` would cancel
 * a slow tap, and a long press whose JavaScript timer is late.
 */
export function useDragGesture() {
  return useMemo(() => Gesture.Pan().activeOffsetY(ACTIVATION_OFFSETS), []);
}
