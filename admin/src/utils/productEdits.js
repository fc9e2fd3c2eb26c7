import { createEditedFieldPicker } from '@meguri/common/changedFields';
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
 * Creates the function that applies one form's differences between `loadedProducts` and `editedProducts` to
 * `currentProducts`, so that another organizer's changes remain. A product that the other organizer deleted is added
 * again only if it was edited. It remembers its earlier attempts, which a lost response may have saved.
 */
export function createProductMerger() {
  const fieldPickersById = new Map();
  const addedTitles = new Set();
  let wasReordered = false;

  function pickEditedFields(product, loadedProduct) {
    if (!fieldPickersById.has(product.id)) fieldPickersById.set(product.id, createEditedFieldPicker());
    return fieldPickersById.get(product.id)(product, loadedProduct);
  }

  function addProduct(product) {
    addedTitles.add(product.title.trim());
    return { ...product, id: undefined };
  }

  return function mergeProducts({ loadedProducts, editedProducts, currentProducts }) {
    const isAddedByOtherOrganizer = ({ id, title }) =>
      !findById(loadedProducts, id) && !addedTitles.has(title);
    const otherProducts = currentProducts.filter(isAddedByOtherOrganizer);
    const mergedProducts = editedProducts.flatMap((product) => {
      if (!product.id) return addProduct(product);
      const changes = pickEditedFields(product, findById(loadedProducts, product.id));
      const currentProduct = findById(currentProducts, product.id);
      if (currentProduct) return { ...currentProduct, ...changes };
      return Object.keys(changes).length > 0 ? addProduct(product) : [];
    });

    const products = [...mergedProducts, ...otherProducts];
    wasReordered ||= !isEqual(editedProducts, sortByStoredOrder(editedProducts));
    return wasReordered ? products : sortByStoredOrder(products);
  };
}
