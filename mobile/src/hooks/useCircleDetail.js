import { queryKeys } from '../context/data/queryKeys';
import { useDataServices } from '../context/DataContext';
import { useOfflineQuery } from './useOfflineQuery';

const NOT_FOUND = 404;

/**
 * @returns {{detail: import('@meguri/common/schema').CircleDetail | undefined, error: Error | null,
 *   refetch: () => Promise<unknown>}} Nothing loads while `circleId` is undefined.
 */
export function useCircleDetail(eventId, circleId) {
  const { userId, circleDetailCache } = useDataServices();

  async function refreshDetail({ publish }) {
    try {
      const detail = await circleDetailCache.fetchDetail(eventId, circleId);
      publish(detail);
      await circleDetailCache.saveDetails(eventId, [circleId], [detail]);
    } catch (error) {
      if (error.status === NOT_FOUND) {
        publish(null);
        await circleDetailCache.saveDetails(eventId, [circleId], []);
      }
      throw error;
    }
  }

  const { data, error, refetch } = useOfflineQuery({
    queryKey: [...queryKeys.circleDetails(userId), eventId, circleId],
    readStored: () => circleDetailCache.readDetail(eventId, circleId),
    refresh: refreshDetail,
    enabled: Boolean(circleId),
  });
  return { detail: data, error, refetch };
}
