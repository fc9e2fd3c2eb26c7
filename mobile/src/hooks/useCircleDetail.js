import { getCircleDetailsKey } from '../context/data/queryKeys';
import { useDataServices } from '../context/DataContext';
import { useOfflineQuery } from './useOfflineQuery';

/**
 * @returns {{detail: import('@meguri/common/schema').CircleDetail | undefined, error: Error | null,
 *   refetch: () => Promise<unknown>}} Nothing loads while `circleId` is undefined.
 */
export function useCircleDetail(eventId, circleId) {
  const { userId, circleDetailCache } = useDataServices();

  async function refreshDetail({ publishData }) {
    try {
      const detail = await circleDetailCache.fetchDetail(eventId, circleId);
      publishData(detail);
      await circleDetailCache.saveDetails(eventId, [circleId], [detail]);
    } catch (error) {
      if (error.isNotFound) {
        publishData(null);
        await circleDetailCache.saveDetails(eventId, [circleId], []);
      }
      throw error;
    }
  }

  const { data, error, refetch } = useOfflineQuery({
    queryKey: [...getCircleDetailsKey(userId), eventId, circleId],
    readStoredData: () => circleDetailCache.readDetail(eventId, circleId),
    refreshData: refreshDetail,
    enabled: Boolean(circleId),
  });
  return { detail: data, error, refetch };
}
