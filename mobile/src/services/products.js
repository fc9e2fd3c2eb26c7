import { upsertById } from '../utils/lists';
import { requireArrays } from './responseBody';

/** @returns {Promise<import('@meguri/common/schema').Product[]>} */
export async function fetchProducts(api, participationId) {
  return requireArrays(await api.get(`/participations/${participationId}/products`), ['products']).products;
}

/** Omits `soldOut`, so that the server keeps a value that another phone has just set. */
function convertToProductInput({ id, title, priceYen, imageUrl, artworkId, adult }) {
  return { id, title, priceYen, imageUrl, artworkId, adult };
}

/**
 * Saves the result of `transformList`. The request deletes every product that it omits, so the transform is
 * applied to the server's current list and not to a cached one.
 * @returns {Promise<import('@meguri/common/schema').Product[]>}
 */
export async function updateProductList(api, participationId, transformList) {
  const products = transformList(await fetchProducts(api, participationId)).map(convertToProductInput);
  return (await api.put(`/participations/${participationId}/products`, { products })).data.products;
}

/**
 * Creates the function that saves one product. It replaces `productId` in the list, or appends the product if it is
 * new or another phone has deleted it. In a refusal, `field` is relative to the product: `title`, not
 * `products.2.title`.
 */
export function createProductSaver(productId) {
  // After an append, this matches the appended product, whose ID is unknown if the response is lost.
  let isSavedProduct = ({ id }) => id === productId;

  function upsertProduct(products, fields) {
    const savedProduct = products.find(isSavedProduct);
    if (savedProduct) {
      isSavedProduct = ({ id }) => id === savedProduct.id;
      return upsertById(products, { ...fields, id: savedProduct.id });
    }
    const previousIds = new Set(products.map(({ id }) => id));
    isSavedProduct = ({ id, title, priceYen }) =>
      !previousIds.has(id) && title === fields.title.trim() && priceYen === fields.priceYen;
    return [...products, fields];
  }

  return async function saveProduct(api, participationId, fields) {
    try {
      return await updateProductList(api, participationId, (products) => upsertProduct(products, fields));
    } catch (error) {
      error.field = error.field?.replace(/^products\.\d+\./, '');
      throw error;
    }
  };
}

/** @returns {Promise<import('@meguri/common/schema').Product>} */
export async function updateSoldOut(api, productId, soldOut) {
  return (await api.patch(`/products/${productId}`, { soldOut })).data;
}
