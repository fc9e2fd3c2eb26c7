import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { isCanvasStale } from '../../../utils/map/camera';

const SETTLE_DELAY_MS = 100;

/**
 * Returns the camera to draw the canvas for. It follows the live camera only when that has settled or the canvas
 * has become stale, and with at most one redraw in flight while the camera moves.
 */
export function useDrawnCamera({ x, y, scale }, initialCamera, viewport) {
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);
  // Null from a redraw request until React has committed it.
  const committedCamera = useSharedValue(initialCamera);
  const settleTimeoutId = useSharedValue(0);

  useEffect(() => {
    committedCamera.set(drawnCamera);
  }, [committedCamera, drawnCamera]);

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), scale: scale.get() }),
    (camera, previousCamera) => {
      if (!previousCamera) return;
      clearTimeout(settleTimeoutId.get());
      const canvasCamera = committedCamera.get();
      if (canvasCamera && isCanvasStale(canvasCamera, camera, viewport)) {
        committedCamera.set(null);
        scheduleOnRN(setDrawnCamera, camera);
        return;
      }
      settleTimeoutId.set(setTimeout(() => scheduleOnRN(setDrawnCamera, camera), SETTLE_DELAY_MS));
    },
  );

  return drawnCamera;
}
