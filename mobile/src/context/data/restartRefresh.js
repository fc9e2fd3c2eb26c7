import { getRefreshKey } from './queryKeys';

/**
 * Starts a new request for the data of `deviceKey`, and never rejects. Invalidation alone joins a query's first
 * fetch, which can have an outdated response or a failed write.
 */
export async function restartRefresh(queryClient, deviceKey) {
  const queryKey = getRefreshKey(deviceKey);
  await queryClient.cancelQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey });
}
