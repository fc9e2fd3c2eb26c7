/** `products` are those of the item's circle, and undefined while they load. */
export function isItemSoldOut({ productId }, products = []) {
  return products.some((product) => product.id === productId && product.soldOut);
}
