import { upsertById } from '../utils/lists';
import { requireArrays } from './responseBody';

/** @returns {Promise<import('@meguri/common/schema').ProductList>} */
async function fetchProductList(api, participationId) {
  return requireArrays(await api.get(`/participations/${participationId}/products`), ['products']);
}

/** @returns {Promise<import('@meguri/common/schema').Product[]>} */
export async function fetchProducts(api, participationId) {
  return (await fetchProductList(api, participationId)).products;
}

function convertToProductInput({ id, title, priceYen, imageUrl, artworkId, adult }) {
  return { id, title, priceYen, imageUrl, artworkId, adult };
}

/**
 * Saves the result of `transformList`. The request deletes every product that it omits, so the transform is
 * applied to the server's current list and not to a cached one. The server refuses it if that list changes in between.
 * @returns {Promise<import('@meguri/common/schema').Product[]>}
 */
export async function updateProductList(api, participationId, transformList) {
  const { products, digest } = await fetchProductList(api, participationId);
  const body = { products: transformList(products).map(convertToProductInput), expectedDigest: digest };
  return (await api.put(`/participations/${participationId}/products`, body)).data.products;
}

/**
 * Creates the function that saves one product. It applies `editedFields` to `productId`, or appends `fields` if the
 * product is new or another phone has deleted it. In a refusal, `field` is relative to the product: `title`, not
 * `products.2.title`.
 */
export function createProductSaver(productId) {
  // After an append, this matches the appended product, whose ID is unknown if the response is lost.
  let isSavedProduct = ({ id }) => id === productId;

  function upsertProduct(products, { fields, editedFields }) {
    const savedProduct = products.find(isSavedProduct);
    if (savedProduct) {
      isSavedProduct = ({ id }) => id === savedProduct.id;
      const changes = savedProduct.id === productId ? editedFields : fields;
      return upsertById(products, { ...savedProduct, ...changes });
    }
    const previousIds = new Set(products.map(({ id }) => id));
    isSavedProduct = ({ id, title, priceYen }) =>
      !previousIds.has(id) && title === fields.title.trim() && priceYen === fields.priceYen;
    return [...products, fields];
  }

  return async function saveProduct(api, participationId, edit) {
    try {
      return await updateProductList(api, participationId, (products) => upsertProduct(products, edit));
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
