/** A second tap within this time belongs to the first one. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
