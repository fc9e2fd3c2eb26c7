/** A failure on the device. `code` selects the user's text, and `values` fills its placeholders. */
export class DataError extends Error {
  /**
   * @param {string} code
   * @param {{cause?: Error, values?: object}} [options]
   */
  constructor(code, { cause, values } = {}) {
    super(cause ? `${code}: ${cause.message}` : code, { cause });
    this.name = 'DataError';
    this.code = code;
    this.values = values;
  }
}
