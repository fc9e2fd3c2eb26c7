import { useMemo } from 'react';
import { eraseCircleDetails, eraseExpiredUserData, eraseUserData } from '../context/data/userDataErasure';
import { useDataServicesGetter } from '../context/DataContext';
import { countPendingChanges } from '../database/checklists';

async function syncAllEvents({ userId, userDatabase, syncActiveEvents }) {
  await syncActiveEvents();
  return countPendingChanges(userDatabase, userId);
}

/** Stable functions for sign-out, expiry and the adult content setting. They reject on a storage failure. */
export function useUserData() {
  const getServices = useDataServicesGetter();
  return useMemo(
    () => ({
      /** Resolves to the count of changes that are still unsent. */
      syncAllEvents: () => syncAllEvents(getServices()),
      eraseUserData: () => eraseUserData(getServices()),
      eraseExpiredUserData: (userId) => eraseExpiredUserData(getServices(), userId),
      eraseCircleDetails: (userId) => eraseCircleDetails({ ...getServices(), userId }),
    }),
    [getServices],
  );
}
