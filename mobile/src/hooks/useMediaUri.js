import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useDataServices } from '../context/DataContext';

const countSavedEvents = (statuses) => Object.keys(statuses).length;

/**
 * Returns a URI that an image or video view can load for the server-relative `url`, or null without one.
 * A file in an offline copy takes precedence over the server.
 */
export function useMediaUri(url) {
  const { apiUrl } = useAdapters();
  const { offlineCopies, imageStore } = useDataServices();
  const { data: savedEventCount } = useQuery({ ...offlineCopies.statusesQuery, select: countSavedEvents });

  return useMemo(() => {
    if (!url) return null;
    const savedUri = savedEventCount > 0 ? imageStore.findImageUri(url) : null;
    return savedUri ?? apiUrl + url;
  }, [url, savedEventCount, imageStore, apiUrl]);
}
