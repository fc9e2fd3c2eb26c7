import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { PAGE_SIZE } from '../constants/limits';
import { useApi } from '../context/SessionContext';

/** Loads one page of a list. The previous page stays on screen while the next one loads. */
export function usePagedQuery(queryKey, fetchPage, filters) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKey, filters],
    queryFn: () => fetchPage(api, { pageSize: PAGE_SIZE, ...filters }),
    placeholderData: keepPreviousData,
  });
}
