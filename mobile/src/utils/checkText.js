/** A check loses its circle's name when that circle's account is erased. */
export function getCircleName(check, t) {
  return check.circleName ?? t('checks.erasedCircle');
}

/** Returns the space code of a catalog entry, or why it has none. A withdrawn circle has no `entry`. */
export function describeSpace(entry, t) {
  if (!entry) return t('checks.withdrawn');
  return entry.spaceCode ?? t('common.unplaced');
}
