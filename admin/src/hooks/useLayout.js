import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchLayout } from '../services/layouts';

/** A layout can be megabytes, so it is fetched again only when `layoutVersion` changes. */
export function useLayout({ id, layoutVersion }) {
  const api = useApi();
  return useQuery({
    queryKey: ['layout', id, layoutVersion],
    queryFn: () => fetchLayout(api, id),
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
}
