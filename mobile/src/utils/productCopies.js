/** Returns the `sourceProducts` that `products` lacks, without IDs. Copying twice therefore adds nothing. */
export function listProductCopies(products, sourceProducts) {
  const isListed = (source) =>
    products.some(({ title, imageUrl }) => title === source.title && imageUrl === source.imageUrl);
  return sourceProducts.filter((source) => !isListed(source)).map((source) => ({ ...source, id: undefined }));
}
