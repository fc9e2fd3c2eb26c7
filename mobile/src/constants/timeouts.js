/** How long an edit that opened Sign in waits for the account's checks. */
export const FIRST_SYNC_TIMEOUT_MS = 3000;
