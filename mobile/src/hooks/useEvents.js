import { useQueryClient } from '@tanstack/react-query';
import { getEventsKey } from '../context/data/queryKeys';
import { restartRefresh } from '../context/data/restartRefresh';
import { useDataServices } from '../context/DataContext';
import { readEventList, saveEventList } from '../database/events';
import { runInBackground } from '../services/backgroundTask';
import { fetchEvents } from '../services/events';
import { useOfflineQuery } from './useOfflineQuery';

function useEventList({ refreshesOnMount } = {}) {
  const { api, catalogDatabase, clock } = useDataServices();
  return useOfflineQuery({
    queryKey: getEventsKey(),
    refreshesOnMount,
    async readStoredData() {
      // The offset is in user.db. If that is unreadable, the list renders by the device's clock.
      await clock.loadOffset().catch(() => {});
      return readEventList(catalogDatabase);
    },
    async refreshData({ publishData, signal }) {
      const { serverTime, events } = await fetchEvents(api, signal);
      const eventList = { events, savedAt: Date.now() };
      // The offset applies at once, so the application windows of `events` render by the server's clock.
      runInBackground(clock.updateOffset(serverTime));
      publishData(eventList);
      await saveEventList(catalogDatabase, eventList);
    },
  });
}

/**
 * `events` is undefined until it is read from the device or downloaded. `savedAt` is in milliseconds.
 * @param {{refreshesOnMount?: boolean}} [options] See `useOfflineQuery`.
 */
export function useEvents(options) {
  const { data, ...refreshState } = useEventList(options);
  return { events: data?.events, savedAt: data?.savedAt, ...refreshState };
}

/** @returns {import('@meguri/common/schema').Event | undefined} */
export function useEvent(eventId) {
  return useEventList().data?.events.find((event) => event.id === eventId);
}

export function useInvalidateEvents() {
  const queryClient = useQueryClient();
  return () => restartRefresh(queryClient, getEventsKey());
}
