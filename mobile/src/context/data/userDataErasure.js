import { hasOtherUserQueue } from '../../database/checklists';
import { deleteUserData } from '../../database/userData';
import { runInBackground } from '../../services/backgroundTask';
import { eraseUserDrafts } from '../../services/draftStorage';
import { getCircleDetailsKey, getMessagesKey, getRefreshKey, getUserKey } from './queryKeys';

async function deleteUserRecords({ userId, userDatabase, circleDetailCache, offlineCopies }) {
  await circleDetailCache.eraseDetails(userId);
  await offlineCopies.eraseProductImages();
  await deleteUserData(userDatabase, userId);
}

/**
 * On a full disk SQLite cannot delete rows, so whole files are deleted: the downloads, and user.db if that did not
 * free enough space. Rejects instead of deleting another user's queue, which exists nowhere else.
 */
async function deleteUserFiles({ userId, userDatabase, offlineCopies }) {
  await offlineCopies.eraseAllDownloads();
  try {
    await deleteUserData(userDatabase, userId);
  } catch (error) {
    // A queue that cannot be read can never be sent.
    if (await hasOtherUserQueue(userDatabase, userId).catch(() => false)) throw error;
    await userDatabase.deleteFile();
  }
}

async function deleteStoredUserData(services) {
  const { userId, queryClient } = services;
  await services.checklistStore.clearCache();
  await queryClient.cancelQueries({ queryKey: getRefreshKey(getUserKey(userId)) });
  await queryClient.cancelQueries({ queryKey: getMessagesKey(userId) });
  await services.documents.deleteSharedFiles();
  await deleteUserRecords(services).catch(() => deleteUserFiles(services));
  // Drafts are readable only by their user, so one that cannot be removed does not block sign-out.
  runInBackground(eraseUserDrafts(userId));
  queryClient.removeQueries({ queryKey: getUserKey(userId) });
}

/** Erases the signed-in user's data and stops their sync, so end the session afterwards. */
export async function eraseUserData(services) {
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

/** Erases the data of `userId`, whose session has already ended. `services` are those of the current session. */
export async function eraseExpiredUserData(services, userId) {
  const { offlineCopies } = services;
  offlineCopies.stopDownloads();
  try {
    await deleteStoredUserData({ ...services, userId });
  } finally {
    offlineCopies.startDownloads();
  }
}

/** Call it after the adult content setting changes: details are then downloaded again. */
export async function eraseCircleDetails({ userId, circleDetailCache, offlineCopies, queryClient }) {
  const queryKey = getCircleDetailsKey(userId);
  await circleDetailCache.eraseDetails(userId);
  await offlineCopies.eraseProductImages();
  runInBackground(offlineCopies.resumePendingEvents());
  await queryClient.resetQueries({ queryKey });
  queryClient.invalidateQueries({ queryKey: getRefreshKey(queryKey) });
}
