/** Returns user text for any error: the server's message verbatim, else a translation of `error.code`. */
export function getErrorMessage(error, t) {
  return error.status ? error.message : t([`errors.${error.code}`, 'errors.unknown']);
}
