import { useQuery } from '@tanstack/react-query';
import { useOutletContext } from 'react-router';
import { useApi } from '../context/SessionContext';
import { fetchEvent, fetchEvents, fetchOverview } from '../services/events';

export function useEvents() {
  const api = useApi();
  return useQuery({ queryKey: ['events'], queryFn: () => fetchEvents(api) });
}

export function useEvent(eventId) {
  const api = useApi();
  return useQuery({ queryKey: ['event', eventId], queryFn: () => fetchEvent(api, eventId) });
}

/**
 * Returns the event of the current route, which `EventRoute` has loaded.
 * @returns {import('@meguri/common/schema').AdminEvent}
 */
export function useCurrentEvent() {
  return useOutletContext();
}

export function useOverview(eventId) {
  const api = useApi();
  return useQuery({ queryKey: ['overview', eventId], queryFn: () => fetchOverview(api, eventId) });
}
