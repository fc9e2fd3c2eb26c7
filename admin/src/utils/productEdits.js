import { pickChangedFields } from '@meguri/common/changedFields';
import isEqual from 'fast-deep-equal';

function findById(products, productId) {
  return products.find(({ id }) => id === productId);
}

/** A new product has no `sortOrder` and goes last. */
function sortByStoredOrder(products) {
  const getRank = ({ sortOrder = Number.MAX_SAFE_INTEGER }) => sortOrder;
  return [...products].sort((first, second) => getRank(first) - getRank(second));
}

/**
 * Applies the differences between `loadedProducts` and `editedProducts` to `currentProducts`, so that another
 * organizer's changes remain. A product that the other organizer deleted is added again only if it was edited.
 */
export function mergeProductEdits({ loadedProducts, editedProducts, currentProducts }) {
  const addedProducts = new Set(currentProducts.filter(({ id }) => !findById(loadedProducts, id)));

  /** An attempt whose response was lost may already have added `product`. */
  function mergeNewProduct(product) {
    const addedProduct = [...addedProducts].find(({ title }) => title === product.title.trim());
    addedProducts.delete(addedProduct);
    return { ...addedProduct, ...product, id: addedProduct?.id };
  }

  const mergedProducts = editedProducts.flatMap((product) => {
    if (!product.id) return mergeNewProduct(product);
    const changes = pickChangedFields(product, findById(loadedProducts, product.id));
    const currentProduct = findById(currentProducts, product.id);
    if (currentProduct) return { ...currentProduct, ...changes };
    return Object.keys(changes).length > 0 ? mergeNewProduct(product) : [];
  });

  const products = [...mergedProducts, ...addedProducts];
  const isReordered = !isEqual(editedProducts, sortByStoredOrder(editedProducts));
  return isReordered ? products : sortByStoredOrder(products);
}
