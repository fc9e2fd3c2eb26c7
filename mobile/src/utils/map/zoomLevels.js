// Each hall has its own units, so zoom is defined by the size of its median table or space in screen points.

const TABLE_LEVEL_MIN_TABLE_SIZE = 16;
const SPACE_LEVEL_MIN_SPACE_SIZE = 45;
/** Every table number is legible, and the neighboring blocks are still in view. */
const FOCUS_TABLE_SIZE = 33;
const MAX_SPACE_SIZE = 130;

/** @returns {'overview' | 'table' | 'space'} */
export function getZoomLevel(plan, scale) {
  if (plan.spaceSize * scale >= SPACE_LEVEL_MIN_SPACE_SIZE) return 'space';
  return plan.tableSize * scale >= TABLE_LEVEL_MIN_TABLE_SIZE ? 'table' : 'overview';
}

export function getFocusScale(plan) {
  return FOCUS_TABLE_SIZE / plan.tableSize;
}

export function getMaxScale(plan) {
  return MAX_SPACE_SIZE / plan.spaceSize;
}
