const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the ISO 8601 timestamp `dayCount` days from now. A negative count is in the past. */
export function getTimestampInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

/** Returns the UTC date `dayCount` days from now as YYYY-MM-DD. */
export function getDateInDays(dayCount) {
  return getTimestampInDays(dayCount).slice(0, 10);
}
