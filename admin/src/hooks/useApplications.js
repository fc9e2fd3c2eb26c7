import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchApplication, fetchApplications } from '../services/applications';
import { usePagedQuery } from './usePagedQuery';

export function useApplications(eventId, filters) {
  return usePagedQuery(
    ['applications', eventId],
    (api, params) => fetchApplications(api, eventId, params),
    filters,
  );
}

export function useApplication(applicationId) {
  const api = useApi();
  return useQuery({
    queryKey: ['application', applicationId],
    queryFn: () => fetchApplication(api, applicationId),
  });
}
