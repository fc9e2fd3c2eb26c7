import { createContext, useContext } from 'react';

export const EventIdContext = createContext(null);

/** Returns the ID of the event whose tabs contain the calling component. */
export function useEventId() {
  return useContext(EventIdContext);
}
