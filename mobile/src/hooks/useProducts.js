import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../context/SessionContext';
import { createProductSaver, fetchProducts, updateProductList, updateSoldOut } from '../services/products';
import { removeById, sortByIds, upsertById } from '../utils/lists';
import { listProductCopies } from '../utils/productCopies';
import { useInvalidateApplications } from './useApplications';
import { useEditedFields } from './useEditedFields';
import { useRequestErrorToast } from './useRequestErrorToast';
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

/** Nothing loads while `participationId` is undefined. */
export function useProducts(participationId) {
  return useUserQuery(useProductListKey(participationId), (api) => fetchProducts(api, participationId), {
    enabled: Boolean(participationId),
  });
}

/** The returned function takes a product list, or a function from the cached list to the new one. */
function useProductCacheUpdater(participationId) {
  const queryClient = useQueryClient();
  const queryKey = useProductListKey(participationId);
  return async function updateCache(update) {
    // A refetch that started earlier would restore the previous list.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, update);
  };
}

/** The `mutationFn` of `options` resolves to the saved list. */
function useProductListMutation(participationId, options) {
  const updateCache = useProductCacheUpdater(participationId);
  const invalidateApplications = useInvalidateApplications();
  return useMutation({
    ...options,
    scope: getMutationScope(participationId),
    async onSuccess(products) {
      await updateCache(products);
      // An application contains the product count of each day.
      invalidateApplications();
    },
  });
}

/** Takes `{fields, savedFields}`. Adds a product if `productId` is undefined. */
export function useSaveProduct(participationId, productId) {
  const api = useApi();
  const pickEditedFields = useEditedFields();
  const [saveProduct] = useState(() => createProductSaver(productId));
  return useProductListMutation(participationId, {
    mutationFn: ({ fields, savedFields }) =>
      saveProduct(api, participationId, { fields, editedFields: pickEditedFields(fields, savedFields) }),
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

/** Takes the product IDs in their new order. A failure shows a toast. */
export function useReorderProducts(participationId) {
  const api = useApi();
  const showErrorToast = useRequestErrorToast();
  return useProductListMutation(participationId, {
    mutationFn: (productIds) =>
      updateProductList(api, participationId, (products) => sortByIds(products, productIds)),
    onError: showErrorToast,
  });
}

/** Takes the new `soldOut` value. A failure shows a toast. */
export function useSetSoldOut({ id, participationId }) {
  const api = useApi();
  const showErrorToast = useRequestErrorToast();
  const updateCache = useProductCacheUpdater(participationId);
  return useMutation({
    scope: getMutationScope(participationId),
    mutationFn: (soldOut) => updateSoldOut(api, id, soldOut),
    onSuccess: (product) => updateCache((products) => products && upsertById(products, product)),
    onError: showErrorToast,
  });
}
