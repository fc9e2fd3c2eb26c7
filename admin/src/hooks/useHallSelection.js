import { useMemo, useState } from 'react';
import { getHallLayout, listHalls } from '../utils/layout';

/** Selects one hall of `layout` on `day`. `hall` falls back to the first one, and is undefined without spaces. */
export function useHallSelection(layout, day, preferredHall) {
  const [selectedHall, selectHall] = useState(null);
  const halls = useMemo(() => listHalls(layout), [layout]);
  const hall = [selectedHall, preferredHall].find((name) => halls.includes(name)) ?? halls[0];
  const hallLayout = useMemo(() => getHallLayout(layout, hall, day), [layout, hall, day]);
  return { halls, hall, hallLayout, selectHall };
}
