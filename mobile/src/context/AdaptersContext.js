import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** @returns {typeof import('../adapters').deviceAdapters} */
export function useAdapters() {
  return useContext(AdaptersContext);
}
