import { fetchDeletionRequests } from '../services/deletionRequests';
import { usePagedQuery } from './usePagedQuery';

export function useDeletionRequests(filters) {
  return usePagedQuery(['deletionRequests'], fetchDeletionRequests, filters);
}
