/** Returns `entry` as the app shows it: a blocked circle keeps its name and space, but has no image. */
export function applyBlock(entry, blockedCircleIds) {
  return entry && blockedCircleIds.has(entry.circleId) ? { ...entry, cutUrl: null, isBlocked: true } : entry;
}

/** Returns the space code of a catalog entry, or why it has none. A withdrawn circle has no `entry`. */
export function describeSpace(entry, t) {
  if (!entry) return t('checks.withdrawn');
  return entry.spaceCode ?? t('common.unplaced');
}
