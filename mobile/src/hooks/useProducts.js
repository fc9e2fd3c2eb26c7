import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { createProductSaver, fetchProducts, updateProductList, updateSoldOut } from '../services/products';
import { removeById, sortByIds } from '../utils/lists';
import { listProductCopies } from '../utils/productCopies';
import { useInvalidateApplications } from './useApplications';
import { useUserQuery, useUserQueryKey } from './useUserQuery';

/** The key prefix of all the user's product lists. */
export function useProductListsKey() {
  return useUserQueryKey('productLists');
}

function useProductListKey(participationId) {
  return [...useProductListsKey(), participationId];
}

/** Mutations with the same scope run one at a time, in order. */
function getMutationScope(participationId) {
  return { id: `productList.${participationId}` };
}

export function useProducts(participationId) {
  return useUserQuery(useProductListKey(participationId), (api) => fetchProducts(api, participationId));
}

/** The `mutationFn` of `options` resolves to the saved list. */
function useProductListMutation(participationId, options) {
  const queryClient = useQueryClient();
  const queryKey = useProductListKey(participationId);
  const invalidateApplications = useInvalidateApplications();
  return useMutation({
    ...options,
    scope: getMutationScope(participationId),
    async onSuccess(products) {
      // A refetch that started earlier would restore the previous list.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, products);
      // An application contains the product count of each day.
      invalidateApplications();
    },
  });
}

/** Adds a product if `productId` is undefined. */
export function useSaveProduct(participationId, productId) {
  const api = useApi();
  const [saveProduct] = useState(() => createProductSaver(productId));
  return useProductListMutation(participationId, {
    mutationFn: (fields) => saveProduct(api, participationId, fields),
  });
}

export function useDeleteProduct(participationId, productId) {
  const api = useApi();
  return useProductListMutation(participationId, {
    mutationFn: () => updateProductList(api, participationId, (products) => removeById(products, productId)),
  });
}

export function useCopyProducts(participationId) {
  const api = useApi();
  return useProductListMutation(participationId, {
    async mutationFn(sourceParticipationId) {
      const sourceProducts = await fetchProducts(api, sourceParticipationId);
      const appendCopies = (products) => [...products, ...listProductCopies(products, sourceProducts)];
      return updateProductList(api, participationId, appendCopies);
    },
  });
}

function useProductCacheUpdater(participationId) {
  const queryClient = useQueryClient();
  const queryKey = useProductListKey(participationId);
  return async function updateCache(transformList) {
    // A refetch that is in progress would overwrite the change with older data.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (products) => products && transformList(products));
  };
}

/** Takes `{productIds, previousIds}`. The new order shows at once, and is reverted with a toast on failure. */
export function useReorderProducts(participationId) {
  const api = useApi();
  const { showErrorToast } = useToast();
  const updateCache = useProductCacheUpdater(participationId);
  return useProductListMutation(participationId, {
    mutationFn: ({ productIds }) =>
      updateProductList(api, participationId, (products) => sortByIds(products, productIds)),
    onMutate: ({ productIds }) => updateCache((products) => sortByIds(products, productIds)),
    onError(error, { previousIds }) {
      showErrorToast(error);
      return updateCache((products) => sortByIds(products, previousIds));
    },
  });
}

/** Takes the new `soldOut` value, which shows at once and is reverted with a toast on failure. */
export function useSetSoldOut({ id, participationId }) {
  const api = useApi();
  const { showErrorToast } = useToast();
  const updateCache = useProductCacheUpdater(participationId);
  const cacheSoldOut = (soldOut) =>
    updateCache((products) =>
      products.map((product) => (product.id === id ? { ...product, soldOut } : product)),
    );

  return useMutation({
    scope: getMutationScope(participationId),
    mutationFn: (soldOut) => updateSoldOut(api, id, soldOut),
    onMutate: cacheSoldOut,
    onSuccess: (product) => cacheSoldOut(product.soldOut),
    onError(error, soldOut) {
      showErrorToast(error);
      return cacheSoldOut(!soldOut);
    },
  });
}
