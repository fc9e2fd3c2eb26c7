import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchArtworks, fetchParticipations, fetchProducts, fetchProfile } from '../services/circles';
import { usePagedQuery } from './usePagedQuery';

/** A form reads its default values once and saves its differences from them, so they are neither cached nor refetched. */
const FORM_QUERY_OPTIONS = { gcTime: 0, staleTime: 'static' };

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

export function useProfile(circleId) {
  const api = useApi();
  return useQuery({
    queryKey: ['profile', circleId],
    queryFn: () => fetchProfile(api, circleId),
    ...FORM_QUERY_OPTIONS,
  });
}

export function useProducts(participationId) {
  const api = useApi();
  return useQuery({
    queryKey: ['products', participationId],
    queryFn: () => fetchProducts(api, participationId),
    ...FORM_QUERY_OPTIONS,
  });
}
