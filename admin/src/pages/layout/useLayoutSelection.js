import { useState } from 'react';
import { useHallSelection } from '../../hooks/useHallSelection';

/** Selects the hall and day that a `LayoutMap` shows. */
export function useLayoutSelection(layout, preferredHall) {
  const [day, selectDay] = useState(1);
  return { day, selectDay, ...useHallSelection(layout, day, preferredHall) };
}
