/** A check loses its circle's name when that circle's account is erased. */
export function getCircleName(check, t) {
  return check.circleName ?? t('checks.erasedCircle');
}
