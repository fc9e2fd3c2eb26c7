/** How long an edit that opened Sign in waits for the account's checks. */
export const FIRST_SYNC_TIMEOUT_MS = 3000;

/** A second tap within this time belongs to the first one. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

/** A press of this duration on a reorderable row starts its drag. */
export const ROW_DRAG_DELAY_MS = 250;
