import { useSearchParams } from 'react-router';

/** Keeps a list's filters and `page` in the URL. An empty value removes a filter, and a change resets the page. */
export function useFilters() {
  const [searchParams, setSearchParams] = useSearchParams();
  const { page, ...filters } = Object.fromEntries(searchParams);

  function updateFilters(changes) {
    const entries = Object.entries({ ...filters, ...changes }).filter(([, value]) => value);
    setSearchParams(entries, { replace: true, preventScrollReset: !changes.page });
  }

  return {
    filters,
    page: Number(page) || 1,
    hasFilters: Object.keys(filters).length > 0,
    updateFilters,
    setPage: (newPage) => updateFilters({ page: newPage }),
    clearFilters: () => setSearchParams({}, { replace: true }),
  };
}
