import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useApi } from '../context/SessionContext';
import { fetchLayout } from '../services/layouts';
import { getHallLayout, listHalls } from '../utils/layout';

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

/** Selects one hall of `layout` on `day`. `hall` falls back to the first one, and is undefined without spaces. */
export function useHallSelection(layout, day, preferredHall) {
  const [selectedHall, selectHall] = useState(null);
  const halls = useMemo(() => listHalls(layout), [layout]);
  const hall = [selectedHall, preferredHall].find((name) => halls.includes(name)) ?? halls[0];
  const hallLayout = useMemo(() => getHallLayout(layout, hall, day), [layout, hall, day]);
  return { halls, hall, hallLayout, selectHall };
}
