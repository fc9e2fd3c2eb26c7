import { useDeferredValue, useMemo, useState } from 'react';
import { useCurrentEventDay } from '../../hooks/useCurrentEventDay';
import { useValueChange } from '../../hooks/useValueChange';

const NO_FILTERS = { day: null, hall: null, genre: null, isCheckedOnly: false };

/** Returns null unless a chip can show `value`: a catalog update can remove it, and a single option has no chip. */
function getAvailableValue(value, options) {
  return options.length > 1 && options.includes(value) ? value : null;
}

export function hasActiveFilter({ day, hall, genre, isCheckedOnly }) {
  return Boolean(day || hall || genre || isCheckedOnly);
}

/** Holds the search text and filters. `appliedFilters` lags behind `filters` so that typing never waits. */
export function useCircleFilters(catalog) {
  const currentDay = useCurrentEventDay(catalog.event);
  const [selection, setSelection] = useState({ ...NO_FILTERS, query: '', day: currentDay });
  const updateFilters = (changes) => setSelection((current) => ({ ...current, ...changes }));
  useValueChange(currentDay, (day) => updateFilters({ day }));

  const filters = useMemo(
    () => ({
      ...selection,
      day: getAvailableValue(selection.day, catalog.days),
      hall: getAvailableValue(selection.hall, catalog.halls),
      genre: getAvailableValue(selection.genre, catalog.genres),
    }),
    [selection, catalog],
  );

  return {
    filters,
    appliedFilters: useDeferredValue(filters),
    updateFilters,
    // The query is kept while a filter may be hiding its matches.
    clearFilters: () => updateFilters(hasActiveFilter(filters) ? NO_FILTERS : { query: '' }),
  };
}
