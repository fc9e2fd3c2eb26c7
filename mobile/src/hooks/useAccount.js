import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { getRefreshKey, getUserKey } from '../context/data/queryKeys';
import { useLanguage } from '../context/LanguageContext';
import { useApi, useSession } from '../context/SessionContext';
import {
  changePassword,
  fetchAccount,
  fetchDataExport,
  requestDataDeletion,
  updateAccount,
} from '../services/account';
import { runInBackground } from '../services/backgroundTask';
import { clearImageCaches } from '../services/imageCache';
import { useUserData } from './useUserData';

const EXPORT_FILE_NAME = 'meguri-data.json';

function getAccountRefreshKey(userId) {
  return getRefreshKey([...getUserKey(userId), 'account']);
}

/** Returns a function that stores the server's `newUser`, and erases the cached content that it invalidates. */
function useStoreUser() {
  const { user, updateUser } = useSession();
  const { eraseCircleDetails } = useUserData();

  return async function storeUser(newUser) {
    // Erasing comes first: after a failure the stored user still differs, so the next refresh erases again.
    if (newUser.adultConfirmed !== user.adultConfirmed) {
      await eraseCircleDetails(newUser.id);
      if (!newUser.adultConfirmed) await clearImageCaches();
    }
    updateUser(newUser);
  };
}

/** Downloads the user at launch, on reconnect and in the foreground, and sets the mail language to the app's. */
export function useAccountRefresh() {
  const api = useApi();
  const { user } = useSession();
  const { language } = useLanguage();
  const storeUser = useStoreUser();

  async function refreshAccount({ signal }) {
    const newUser = await fetchAccount(api, signal);
    await storeUser(newUser);
    if (newUser.language !== language) await updateAccount(api, { language }, signal);
    return null;
  }

  useQuery({
    queryKey: [...getAccountRefreshKey(user?.id), language],
    queryFn: refreshAccount,
    enabled: Boolean(user),
  });
}

/**
 * An expired session keeps the user's checks on the device, but not their adult content. After a deletion request
 * it keeps nothing: erasing the account ends the session, and its user can never sign in again to sign out.
 */
export function useErasureOnExpiry() {
  const { user, hasExpired } = useSession();
  const { eraseCircleDetails, eraseExpiredUserData } = useUserData();
  const previousUserRef = useRef(user);

  useEffect(() => {
    const previousUser = previousUserRef.current;
    previousUserRef.current = user;
    if (!hasExpired || !previousUser) return;

    if (previousUser.deletionRequestedAt) {
      runInBackground(eraseExpiredUserData(previousUser.id).then(clearImageCaches));
    } else if (previousUser.adultConfirmed) {
      runInBackground(eraseCircleDetails(previousUser.id).then(clearImageCaches));
    }
  }, [user, hasExpired, eraseCircleDetails, eraseExpiredUserData]);
}

function useAccountMutation(sendRequest) {
  const api = useApi();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const storeUser = useStoreUser();
  const refreshFilter = { queryKey: getAccountRefreshKey(user?.id) };

  async function changeAccount(variables) {
    const newUser = await sendRequest(api, variables);
    // A refresh that started earlier would restore the previous values.
    await queryClient.cancelQueries(refreshFilter);
    await storeUser(newUser);
  }

  return useMutation({
    mutationFn: changeAccount,
    // A lost response hides a change that was made.
    onError() {
      queryClient.invalidateQueries(refreshFilter);
    },
  });
}

export function useUpdateAccount() {
  return useAccountMutation(updateAccount);
}

export function useRequestDataDeletion() {
  return useAccountMutation(requestDataDeletion);
}

export function useChangePassword() {
  const api = useApi();
  return useMutation({ mutationFn: (passwords) => changePassword(api, passwords) });
}

export function useShareDataExport() {
  const api = useApi();
  const { documents } = useAdapters();

  async function shareDataExport() {
    const text = JSON.stringify(await fetchDataExport(api), null, 2);
    await documents.shareTextFile({ fileName: EXPORT_FILE_NAME, mimeType: 'application/json', text });
  }

  return useMutation({ mutationFn: shareDataExport });
}
