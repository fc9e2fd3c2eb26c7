import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getRefreshKey } from '../context/data/queryKeys';

export const RETRY_INTERVAL_MS = 15_000;

function isTransientError(error) {
  return error?.isNetworkError || error?.status >= 500 || error?.code === 'invalid_response';
}

/** Reads the device once. Unreadable data counts as missing: `data` is then null. */
export function useStoredQuery({ readStoredData, ...queryOptions }) {
  return useQuery({
    ...queryOptions,
    queryFn: async ({ client, queryKey }) => {
      const getUpdateCount = () => client.getQueryState(queryKey)?.dataUpdateCount;
      const initialUpdateCount = getUpdateCount();
      const storedData = await readStoredData().catch(() => null);
      // Data that was published during the read is newer than `storedData`.
      return getUpdateCount() > initialUpdateCount ? client.getQueryData(queryKey) : storedData;
    },
    staleTime: Infinity,
  });
}

/**
 * Renders from the device, and refreshes from the server in the background: when the first caller mounts, on
 * reconnect, on returning to the foreground, and periodically after a failure.
 * @template Data
 * @param {object} options
 * @param {unknown[]} options.queryKey
 * @param {() => Promise<Data | null>} options.readStoredData
 * @param {(context: {publishData: (data: Data | null) => void, signal: AbortSignal}) => Promise<void>} options.refreshData
 *   Downloads, calls `publishData` to render the result, and stores it.
 * @param {boolean} [options.refreshesOnMount] By default only the first caller starts a request, because the
 *   callers can be list rows. With this option, `isAwaitingRefresh` is true until that request has ended.
 * @param {boolean} [options.enabled]
 * @param {boolean} [options.structuralSharing]
 */
export function useOfflineQuery({
  queryKey,
  readStoredData,
  refreshData,
  refreshesOnMount = false,
  enabled = true,
  structuralSharing = true,
}) {
  const queryClient = useQueryClient();
  const { data } = useStoredQuery({ queryKey, readStoredData, enabled, structuralSharing });
  const refreshQuery = useQuery({
    queryKey: getRefreshKey(queryKey),
    queryFn: async ({ signal }) => {
      await refreshData({ publishData: (newData) => queryClient.setQueryData(queryKey, newData), signal });
      return null;
    },
    enabled: enabled && data !== undefined,
    // After the last caller unmounts, the next one is a first caller again.
    gcTime: 0,
    staleTime: refreshesOnMount ? 0 : Infinity,
    retryOnMount: refreshesOnMount,
    refetchOnMount: refreshesOnMount,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: (query) => (isTransientError(query.state.error) ? RETRY_INTERVAL_MS : false),
  });
  return {
    data: data ?? undefined,
    error: refreshQuery.error,
    isAwaitingRefresh: refreshesOnMount && !refreshQuery.isFetchedAfterMount,
    hasRefreshed: refreshQuery.dataUpdatedAt > 0,
    refetch: refreshQuery.refetch,
  };
}
