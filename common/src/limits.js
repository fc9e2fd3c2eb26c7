// Limits that both clients repeat for feedback before a request.
export const MAX_LINK_COUNT = 5;
export const MAX_ARTWORK_IMAGE_COUNT = 10;
export const MAX_PRODUCT_COUNT = 100;
export const MAX_PRODUCT_PRICE_YEN = 100_000;
export const MAX_MEGABYTES_BY_PURPOSE = {
  cut: 2,
  icon: 10,
  artwork: 10,
  product: 10,
  banner: 10,
  video: 100,
};
export const BYTES_PER_MEGABYTE = 1_048_576;
