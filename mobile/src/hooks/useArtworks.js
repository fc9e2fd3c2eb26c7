import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { createArtwork, deleteArtwork, fetchArtworks, updateArtwork } from '../services/artworks';
import { removeById, upsertById } from '../utils/lists';
import { useEditedFields } from './useEditedFields';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useProductListsKey } from './useProducts';
import { useUserQuery, useUserQueryKey } from './useUserQuery';

function useArtworksKey() {
  return useUserQueryKey('artworks');
}

export function useArtworks() {
  return useUserQuery(useArtworksKey(), fetchArtworks);
}

function useArtworkCacheUpdater() {
  const queryClient = useQueryClient();
  const artworksKey = useArtworksKey();
  const productListsKey = useProductListsKey();
  return async function updateCache(transformList) {
    // A refetch that started earlier would restore the previous list.
    await queryClient.cancelQueries({ queryKey: artworksKey });
    queryClient.setQueryData(artworksKey, (artworks) => artworks && transformList(artworks));
    // A product's sample link and adult flag follow its artwork.
    queryClient.invalidateQueries({ queryKey: productListsKey });
  };
}

/** Creates an artwork if `savedArtwork` has no ID. */
export function useSaveArtwork(savedArtwork) {
  const api = useApi();
  const pickEditedFields = useEditedFields();
  const idempotencyKey = useIdempotencyKey();
  const updateCache = useArtworkCacheUpdater();
  return useMutation({
    mutationFn: (values) =>
      savedArtwork.id
        ? updateArtwork(api, savedArtwork.id, pickEditedFields(values, savedArtwork))
        : createArtwork(api, values, idempotencyKey),
    onSuccess: (artwork) => updateCache((artworks) => upsertById(artworks, artwork)),
  });
}

export function useDeleteArtwork(artworkId) {
  const api = useApi();
  const updateCache = useArtworkCacheUpdater();
  return useMutation({
    mutationFn: () => deleteArtwork(api, artworkId),
    onSuccess: () => updateCache((artworks) => removeById(artworks, artworkId)),
  });
}
