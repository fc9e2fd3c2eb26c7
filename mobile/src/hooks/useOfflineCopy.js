import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useAdapters } from '../context/AdaptersContext';
import { getOfflineDownloadKey } from '../context/data/queryKeys';
import { useDataServices } from '../context/DataContext';
import { RESERVED_BYTE_COUNT } from '../services/offline/imageStore';
import { fetchOfflineSize } from '../services/offline/offlineSize';

/** @returns {import('../database/savedEvents').SavedEventStatus | undefined} Undefined unless the event is saved. */
export function useSavedStatus(eventId) {
  const { offlineCopies } = useDataServices();
  return useQuery(offlineCopies.statusesQuery).data?.[eventId];
}

/** The state and the actions of one event's offline copy. The download continues after the caller unmounts. */
export function useOfflineCopy(eventId) {
  const { offlineCopies } = useDataServices();
  const status = useSavedStatus(eventId);
  const { data: download } = useQuery({ queryKey: getOfflineDownloadKey(eventId), queryFn: skipToken });
  const saveMutation = useMutation({ mutationFn: () => offlineCopies.saveEvent(eventId) });
  const pauseMutation = useMutation({ mutationFn: () => offlineCopies.pauseEvent(eventId) });

  return {
    status,
    progress: download?.progress,
    error: saveMutation.error ?? (status === 'pending' ? download?.error : null),
    isPausing: pauseMutation.isPending,
    startDownload: () => saveMutation.mutate(),
    pauseDownload: () => pauseMutation.mutate(),
  };
}

/** The server's `OfflineSize`, its total, and how many more bytes of storage it needs. */
export function useOfflineSize(eventId) {
  const { api, userId } = useDataServices();
  const { fileStorage } = useAdapters();

  async function loadSize({ signal }) {
    const size = await fetchOfflineSize(api, eventId, signal);
    const byteCount = size.cutThumbnailBytes + size.checkedImageBytes;
    const usableByteCount = (await fileStorage.getFreeByteCount()) - RESERVED_BYTE_COUNT;
    return { ...size, byteCount, missingByteCount: Math.max(0, byteCount - usableByteCount) };
  }

  return useQuery({ queryKey: ['offlineSize', userId, eventId], queryFn: loadSize, gcTime: 0 });
}
