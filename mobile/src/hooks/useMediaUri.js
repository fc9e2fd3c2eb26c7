import { useAdapters } from '../context/AdaptersContext';

/** Returns a URI that an image or video view can load for the server-relative `url`, or null without one. */
export function useMediaUri(url) {
  const { apiUrl } = useAdapters();
  return url ? apiUrl + url : null;
}
