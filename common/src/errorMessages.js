/** Returns user text for any error: the server's message verbatim, else a translation of `error.code`. */
export function getErrorMessage(error, t) {
  if (error.status) return error.message;
  return t([`errors.${error.code}`, 'errors.unknown'], error.values);
}
