import { useMemo } from 'react';
import { Easing, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { getPanRanges } from '../../../utils/map/camera';

const ANIMATION_CONFIG = { duration: 320, easing: Easing.out(Easing.cubic) };
const FLING_DECELERATION = 0.995;

/**
 * Holds the live camera in shared values, so that moving it renders nothing. Every returned function is a worklet.
 * @param {import('../../../utils/map/camera').Camera} initialCamera
 */
export function useCamera(initialCamera) {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);

  return useMemo(() => {
    function getCamera() {
      'worklet';
      return { x: x.get(), y: y.get(), scale: scale.get() };
    }

    /** Also cancels a running animation. */
    function setCamera(camera) {
      'worklet';
      x.set(camera.x);
      y.set(camera.y);
      scale.set(camera.scale);
    }

    function animateCamera(camera) {
      'worklet';
      x.set(withTiming(camera.x, ANIMATION_CONFIG));
      y.set(withTiming(camera.y, ANIMATION_CONFIG));
      scale.set(withTiming(camera.scale, ANIMATION_CONFIG));
    }

    function flingCamera(velocity, limits) {
      'worklet';
      const ranges = getPanRanges(scale.get(), limits);
      x.set(withDecay({ velocity: velocity.x, deceleration: FLING_DECELERATION, clamp: ranges.x }));
      y.set(withDecay({ velocity: velocity.y, deceleration: FLING_DECELERATION, clamp: ranges.y }));
    }

    return { x, y, scale, getCamera, setCamera, animateCamera, flingCamera };
  }, [x, y, scale]);
}
