import { skipToken, useQuery } from '@tanstack/react-query';
import { getCatalogKey, getCatalogProgressKey, getProductsKey } from '../context/data/queryKeys';
import { useDataServices } from '../context/DataContext';
import { deleteCatalog, readProducts } from '../database/catalogs';
import { useEventSubscription } from './useLiveUpdates';
import { useOfflineQuery } from './useOfflineQuery';

/**
 * All callers share one catalog and one download. `progress` runs from 0 to 1 during a first download.
 * @returns {{catalog: import('../utils/catalog/createCatalog').Catalog | undefined, error: Error | null,
 *   progress: number | null, savedAt: number | undefined, refetch: () => Promise<unknown>}}
 */
export function useCatalog(eventId) {
  const { catalogUpdater } = useDataServices();
  useEventSubscription(eventId);

  const { data, error, refetch } = useOfflineQuery({
    queryKey: getCatalogKey(eventId),
    readStoredData: () => catalogUpdater.loadCatalog(eventId),
    refreshData: () => catalogUpdater.updateCatalog(eventId),
    // A deep comparison would visit every circle.
    structuralSharing: false,
  });
  const { data: progress = null } = useQuery({
    queryKey: getCatalogProgressKey(eventId),
    queryFn: skipToken,
  });
  return { catalog: data?.catalog, savedAt: data?.savedAt, error, progress, refetch };
}

/** @returns {import('@meguri/common/schema').CatalogProduct[] | undefined} Undefined until read from the device. */
export function useCatalogProducts(eventId, participationId) {
  const { catalogDatabase, catalogUpdater } = useDataServices();
  const { catalog } = useCatalog(eventId);

  async function loadProducts() {
    try {
      return await readProducts(catalogDatabase, eventId, participationId);
    } catch (error) {
      // Without a stored catalog, the next refresh downloads everything again.
      await deleteCatalog(catalogDatabase, eventId);
      catalogUpdater.scheduleRefresh(eventId);
      throw error;
    }
  }

  const { data: products } = useQuery({
    queryKey: [...getProductsKey(eventId), participationId],
    queryFn: loadProducts,
    enabled: Boolean(catalog && participationId),
    staleTime: Infinity,
  });
  return products;
}
