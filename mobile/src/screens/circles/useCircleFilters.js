import { getCurrentEventDay } from '@meguri/common/dates';
import { useDeferredValue, useState } from 'react';
import { useServerClock } from '../../hooks/useEvents';

const NO_FILTERS = { query: '', day: null, hall: null, genre: null, isCheckedOnly: false };

/** Holds the search text and filters. `appliedFilters` lags behind `filters` so that typing never waits. */
export function useCircleFilters(event) {
  const getServerNow = useServerClock();
  const [filters, setFilters] = useState(() => ({
    ...NO_FILTERS,
    day: getCurrentEventDay(event, getServerNow()),
  }));
  const appliedFilters = useDeferredValue(filters);

  return {
    filters,
    appliedFilters,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
