import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchApplication, fetchApplications, fetchDecidedIds } from '../services/applications';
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

/** Returns those of `applicationIds` that have been decided. A new `listUpdatedAt` requests them again. */
export function useDecidedIds(eventId, applicationIds, listUpdatedAt) {
  const api = useApi();
  const { data: decidedIds = [] } = useQuery({
    queryKey: ['decidedApplicationIds', eventId, applicationIds, listUpdatedAt],
    queryFn: () => fetchDecidedIds(api, eventId, applicationIds),
    placeholderData: keepPreviousData,
  });
  return decidedIds;
}
