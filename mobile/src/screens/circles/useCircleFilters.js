import { useDeferredValue, useState } from 'react';
import { useCurrentEventDay } from '../../hooks/useCurrentEventDay';
import { useValueChange } from '../../hooks/useValueChange';

const NO_FILTERS = { query: '', day: null, hall: null, genre: null, isCheckedOnly: false };

/** Holds the search text and filters. `appliedFilters` lags behind `filters` so that typing never waits. */
export function useCircleFilters(event) {
  const currentDay = useCurrentEventDay(event);
  const [filters, setFilters] = useState({ ...NO_FILTERS, day: currentDay });
  const appliedFilters = useDeferredValue(filters);
  const updateFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));
  useValueChange(currentDay, (day) => updateFilters({ day }));

  return {
    filters,
    appliedFilters,
    updateFilters,
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
