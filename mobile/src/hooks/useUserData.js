import { useMemo } from 'react';
import { getCircleDetailsKey, getMessagesKey, getRefreshKey, getUserKey } from '../context/data/queryKeys';
import { useDataServicesGetter } from '../context/DataContext';
import { countPendingChanges } from '../database/checklists';
import { deleteUserData } from '../database/userData';
import { runInBackground } from '../services/backgroundTask';
import { eraseUserDrafts } from '../services/draftStorage';

async function syncAllEvents({ userId, userDatabase, syncActiveEvents }) {
  await syncActiveEvents();
  return countPendingChanges(userDatabase, userId);
}

async function deleteUserRecords({ userId, userDatabase, circleDetailCache, offlineCopies }) {
  await circleDetailCache.eraseDetails(userId);
  await offlineCopies.eraseProductImages();
  await deleteUserData(userDatabase, userId);
}

/**
 * On a full disk SQLite cannot delete rows, so whole files are deleted. user.db can hold another user's queue, and
 * is deleted only if erasing the downloads did not free enough space.
 */
async function deleteUserFiles({ userId, userDatabase, offlineCopies }) {
  await offlineCopies.eraseAllDownloads();
  await deleteUserData(userDatabase, userId).catch(userDatabase.deleteFile);
}

async function deleteStoredUserData(services) {
  const { userId, queryClient } = services;
  await services.checklistStore.clearCache();
  await queryClient.cancelQueries({ queryKey: getRefreshKey(getUserKey(userId)) });
  await queryClient.cancelQueries({ queryKey: getMessagesKey(userId) });
  await services.documents.deleteSharedFiles();
  await deleteUserRecords(services).catch(() => deleteUserFiles(services));
  await eraseUserDrafts(userId);
  queryClient.removeQueries({ queryKey: getUserKey(userId) });
}

async function eraseUserData(services) {
  const { syncEngine, offlineCopies } = services;
  syncEngine.stopSync();
  offlineCopies.stopDownloads();
  try {
    await deleteStoredUserData(services);
  } catch (error) {
    // The session continues, so its edits must still be sent.
    syncEngine.startSync();
    offlineCopies.startDownloads();
    throw error;
  }
}

async function eraseCircleDetails({ userId, circleDetailCache, offlineCopies, queryClient }) {
  const queryKey = getCircleDetailsKey(userId);
  await circleDetailCache.eraseDetails(userId);
  await offlineCopies.eraseProductImages();
  runInBackground(offlineCopies.resumePendingEvents());
  await queryClient.resetQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey: getRefreshKey(queryKey) });
}

/** Stable functions for sign-out and the adult content setting. They reject on a storage failure. */
export function useUserData() {
  const getServices = useDataServicesGetter();
  return useMemo(
    () => ({
      /** Resolves to the count of changes that are still unsent. */
      syncAllEvents: () => syncAllEvents(getServices()),
      /** Erases the signed-in user's data and stops their sync, so end the session afterwards. */
      eraseUserData: () => eraseUserData(getServices()),
      /** Call it after the adult content setting changes: details are then downloaded again. */
      eraseCircleDetails: (userId = getServices().userId) => eraseCircleDetails({ ...getServices(), userId }),
    }),
    [getServices],
  );
}
