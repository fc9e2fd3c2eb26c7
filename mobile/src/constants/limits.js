// Limits that the app repeats for feedback before a request. Lengths count code points.
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_MEMO_LENGTH = 200;
export const MAX_CHECKS_PER_EVENT = 1000;
export const MAX_ITEMS_PER_EVENT = 5000;
export const MAX_ITEM_TITLE_LENGTH = 100;
export const MAX_ITEM_PRICE_YEN = 100_000;
export const MAX_ITEM_QUANTITY = 99;
