export * from '@meguri/common/limits';

// Limits that the back office repeats for feedback before a request. The server checks all the others.
export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MAX_DECISION_COUNT = 1000;
export const MAX_TABLE_MEGABYTES = 20;
export const MAX_HALL_NAME_LENGTH = 30;
export const MAX_BLOCK_COUNT = 100;
export const MAX_BLOCK_LABEL_LENGTH = 10;
export const FEE_RANGE = { min: 0, max: 1_000_000 };
export const CUT_SIZE_RANGE = { min: 100, max: 4000 };
export const AISLE_WIDTH_RANGE = { min: 50, max: 2000 };
export const TABLE_COUNT_RANGE = { min: 1, max: 200 };
export const BLOCKS_PER_ROW_RANGE = { min: 1, max: 100 };

// The server truncates these lists in its responses.
export const MAX_LISTED_ROW_ERROR_COUNT = 1000;
export const MAX_LISTED_OVERLAP_COUNT = 200;
