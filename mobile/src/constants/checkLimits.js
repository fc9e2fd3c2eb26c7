/** The server enforces these limits. The app repeats them to refuse an edit while offline. */
export const MAX_CHECKS_PER_EVENT = 1000;
export const MAX_MEMO_LENGTH = 200;
export const MAX_ITEMS_PER_EVENT = 5000;
export const MAX_ITEM_TITLE_LENGTH = 100;
export const MAX_ITEM_PRICE_YEN = 100_000;
export const MAX_ITEM_QUANTITY = 99;
export const MAX_EDITS_PER_REQUEST = 1000;
export const MAX_CLOCK_SKEW_MS = 60_000;
export const SORT_ORDER_STEP = 10;
