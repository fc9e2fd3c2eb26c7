import { useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../context/data/queryKeys';

export const RETRY_INTERVAL_MS = 15_000;

function isTransientError(error) {
  return error?.isNetworkError || error?.status >= 500 || error?.code === 'invalid_response';
}

/**
 * Renders from the device, and refreshes from the server in the background: when the first caller mounts, on
 * reconnect, on returning to the foreground, and periodically after a failure.
 * @template Data
 * @param {object} options
 * @param {unknown[]} options.queryKey
 * @param {() => Promise<Data | null>} options.readStored Unreadable data counts as missing, and is downloaded again.
 * @param {(context: {publish: (data: Data | null) => void, signal: AbortSignal}) => Promise<void>} options.refresh
 *   Downloads, calls `publish` to render the result, and stores it.
 * @param {boolean} [options.enabled]
 * @param {boolean} [options.structuralSharing]
 */
export function useOfflineQuery({ queryKey, readStored, refresh, enabled = true, structuralSharing = true }) {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey,
    queryFn: () => readStored().catch(() => null),
    enabled,
    staleTime: Infinity,
    structuralSharing,
  });

  const refreshQuery = useQuery({
    queryKey: queryKeys.refresh(queryKey),
    queryFn: async ({ signal }) => {
      await refresh({ publish: (newData) => queryClient.setQueryData(queryKey, newData), signal });
      return null;
    },
    enabled: enabled && data !== undefined,
    // Further callers, such as list rows, start no request. The next first caller does.
    gcTime: 0,
    staleTime: Infinity,
    retryOnMount: false,
    refetchOnMount: false,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    refetchInterval: (query) => (isTransientError(query.state.error) ? RETRY_INTERVAL_MS : false),
  });

  return { data: data ?? undefined, error: refreshQuery.error, refetch: refreshQuery.refetch, refreshQuery };
}
