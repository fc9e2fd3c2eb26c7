import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchOrganizers } from '../services/organizers';

export function useOrganizers(eventId) {
  const api = useApi();
  return useQuery({ queryKey: ['organizers', eventId], queryFn: () => fetchOrganizers(api, eventId) });
}
