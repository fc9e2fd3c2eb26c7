export * from '@meguri/common/limits';

// Limits that the app repeats for feedback before a request. Lengths count code points.
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 8;
export const MAX_MESSAGE_LENGTH = 300;
export const MAX_REPORT_DETAILS_LENGTH = 500;
export const MAX_MEMO_LENGTH = 200;
export const MAX_CHECKS_PER_EVENT = 1000;
export const MAX_ITEMS_PER_EVENT = 5000;
export const MAX_ITEM_TITLE_LENGTH = 100;
export const MAX_ITEM_PRICE_YEN = 100_000;
export const MAX_ITEM_QUANTITY = 99;

export const MAX_CIRCLE_NAME_LENGTH = 60;
export const MAX_READING_LENGTH = 120;
export const MAX_GENRE_LENGTH = 60;
export const MAX_BIO_LENGTH = 1000;
export const MAX_LINK_LENGTH = 300;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_ARTWORK_COUNT = 100;
export const MAX_ARTWORK_TITLE_LENGTH = 100;
export const MAX_ARTWORK_DESCRIPTION_LENGTH = 1000;
export const MAX_PRODUCT_TITLE_LENGTH = 100;
export const MAX_VIDEO_SECONDS = 60;
