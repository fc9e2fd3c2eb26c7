import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useDataServices } from '../context/DataContext';
import { listStoredCatalogs } from '../database/catalogs';
import { readImageTotals } from '../database/savedEvents';

const QUERY_KEY = ['savedEvents'];
/** The sizes grow while a download runs. */
const DOWNLOAD_REFRESH_INTERVAL_MS = 2000;

/** Every event whose catalog is on the device, with the size of that catalog and of its saved images. */
export function useSavedEvents() {
  const { catalogDatabase, offlineCopies } = useDataServices();
  const { data: statuses = {} } = useQuery(offlineCopies.statusesQuery);

  async function addImageTotals(catalog) {
    const { savedCount, byteCount } = await readImageTotals(catalogDatabase, catalog.eventId);
    return { ...catalog, imageCount: savedCount, byteCount: catalog.byteCount + byteCount };
  }

  return useQuery({
    queryKey: [...QUERY_KEY, statuses],
    queryFn: async () => Promise.all((await listStoredCatalogs(catalogDatabase)).map(addImageTotals)),
    placeholderData: keepPreviousData,
    gcTime: 0,
    refetchInterval: Object.values(statuses).includes('pending') && DOWNLOAD_REFRESH_INTERVAL_MS,
  });
}

/** Removes an event's images, circle details and catalog. Its checks are in another database. */
export function useRemoveSavedEvent() {
  const { catalogUpdater, offlineCopies, queryClient } = useDataServices();

  return useMutation({
    async mutationFn(eventId) {
      await offlineCopies.removeEvent(eventId);
      await catalogUpdater.removeCatalog(eventId);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
