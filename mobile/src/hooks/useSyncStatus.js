import { useQuery } from '@tanstack/react-query';
import { getPendingCountsKey, getReachabilityKey } from '../context/data/queryKeys';
import { useDataServices } from '../context/DataContext';
import { countPendingChanges } from '../database/checklists';
import { RETRY_INTERVAL_MS } from './useOfflineQuery';

async function probeServer(api) {
  try {
    await api.get('/health');
    return true;
  } catch (error) {
    return !error.isRetryable;
  }
}

/** Whether the last request failed to reach the server. While offline, `/health` is probed periodically. */
export function useIsOffline() {
  const { api } = useDataServices();
  const { data: isServerReachable } = useQuery({
    queryKey: getReachabilityKey(),
    queryFn: () => probeServer(api),
    initialData: true,
    staleTime: Infinity,
    refetchInterval: (query) => (query.state.data ? false : RETRY_INTERVAL_MS),
  });
  return !isServerReachable;
}

/** `pendingCount` counts the unsent user actions of `eventId`, or of every event without it. */
export function useSyncStatus(eventId = null) {
  const { userId, userDatabase } = useDataServices();
  const isOffline = useIsOffline();
  const { data: pendingCount = 0 } = useQuery({
    queryKey: [...getPendingCountsKey(userId), eventId],
    queryFn: () => countPendingChanges(userDatabase, userId, eventId),
    enabled: userId !== null,
    staleTime: Infinity,
  });
  return { isOffline, pendingCount };
}
