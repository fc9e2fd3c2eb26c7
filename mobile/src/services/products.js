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
 * Replaces `product` in the list, or appends it if it is new or another phone has deleted it. In a refusal,
 * `field` is relative to the product: `title`, not `products.2.title`.
 */
export async function saveProduct(api, participationId, product) {
  function insertProduct(products) {
    const isListed = products.some(({ id }) => id === product.id);
    return isListed ? upsertById(products, product) : [...products, { ...product, id: undefined }];
  }

  try {
    return await updateProductList(api, participationId, insertProduct);
  } catch (error) {
    error.field = error.field?.replace(/^products\.\d+\./, '');
    throw error;
  }
}

/** @returns {Promise<import('@meguri/common/schema').Product>} */
export async function updateSoldOut(api, productId, soldOut) {
  return (await api.patch(`/products/${productId}`, { soldOut })).data;
}
