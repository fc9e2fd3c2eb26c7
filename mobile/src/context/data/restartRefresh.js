import { getRefreshKey } from './queryKeys';

/**
 * Starts a new request for each active query below `queryKey`, and never rejects. Invalidation alone joins a
 * query's first fetch, which can have an outdated response or a failed write.
 */
export async function restartQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey });
}

export function restartRefresh(queryClient, deviceKey) {
  restartQueries(queryClient, getRefreshKey(deviceKey));
}
