import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchArtworks, fetchParticipations, fetchProducts, fetchProfile } from '../services/circles';
import { usePagedQuery } from './usePagedQuery';

export function useParticipations(eventId, filters) {
  return usePagedQuery(
    ['participations', eventId],
    (api, params) => fetchParticipations(api, eventId, params),
    filters,
  );
}

export function useArtworks(circleId) {
  const api = useApi();
  return useQuery({ queryKey: ['artworks', circleId], queryFn: () => fetchArtworks(api, circleId) });
}

// A form reads its default values once, so these two queries keep no cached value (`gcTime: 0`).

export function useProfile(circleId) {
  const api = useApi();
  return useQuery({ queryKey: ['profile', circleId], queryFn: () => fetchProfile(api, circleId), gcTime: 0 });
}

export function useProducts(participationId) {
  const api = useApi();
  return useQuery({
    queryKey: ['products', participationId],
    queryFn: () => fetchProducts(api, participationId),
    gcTime: 0,
  });
}
