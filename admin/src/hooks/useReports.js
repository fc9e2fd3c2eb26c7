import { fetchReports } from '../services/reports';
import { usePagedQuery } from './usePagedQuery';

export function useReports(filters) {
  return usePagedQuery(['reports'], fetchReports, filters);
}
