/** Reanimated's `clamp` would make the map's pure functions depend on a native module. */
export function clampNumber(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
