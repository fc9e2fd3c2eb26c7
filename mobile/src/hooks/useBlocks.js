import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getBlockedUsersKey,
  getCircleDetailsKey,
  getMessagesKey,
  getRefreshKey,
} from '../context/data/queryKeys';
import { useDataServices } from '../context/DataContext';
import { useToast } from '../context/ToastContext';
import { markCircleDetailsStale } from '../database/circleDetails';
import { readUserResource, saveUserResource } from '../database/userData';
import { createBlock, deleteBlock, fetchBlockedUsers } from '../services/blocks';
import { useOfflineQuery, useStoredQuery } from './useOfflineQuery';

function getCircleIds(blocks) {
  return new Set(blocks?.flatMap((block) => block.circleId ?? []));
}

async function refreshBlockedUsers({ api, userId, userDatabase, catalogDatabase, queryClient }, signal) {
  const blocks = await fetchBlockedUsers(api, signal);
  const previousCircleIds = getCircleIds(queryClient.getQueryData(getBlockedUsersKey(userId)));
  queryClient.setQueryData(getBlockedUsersKey(userId), blocks);
  await saveUserResource(userDatabase, userId, 'blockedUsers', blocks);

  // The server sends a blocked circle's detail without content, so unblocking needs a new download.
  const circleIds = getCircleIds(blocks);
  const unblockedCircleIds = Array.from(previousCircleIds).filter((circleId) => !circleIds.has(circleId));
  if (unblockedCircleIds.length === 0) return;
  await markCircleDetailsStale(catalogDatabase, userId, unblockedCircleIds);
  queryClient.invalidateQueries({ queryKey: getRefreshKey(getCircleDetailsKey(userId)) });
}

function getStorageOptions({ userId, userDatabase }) {
  return {
    queryKey: getBlockedUsersKey(userId),
    readStoredData: () => readUserResource(userDatabase, userId, 'blockedUsers'),
    enabled: userId !== null,
  };
}

/** Sends no request. The blocks stay in memory while the caller is mounted. */
export function useIsReadingStoredBlocks() {
  return useStoredQuery(getStorageOptions(useDataServices())).isLoading;
}

/** `data` is undefined while loading and when signed out. */
export function useBlockedUsers() {
  const services = useDataServices();
  return useOfflineQuery({
    ...getStorageOptions(services),
    refreshData: ({ signal }) => refreshBlockedUsers(services, signal),
  });
}

/** @returns {Set<number>} */
export function useBlockedCircleIds() {
  const { data: blocks } = useBlockedUsers();
  return useMemo(() => getCircleIds(blocks), [blocks]);
}

/** @returns {import('@meguri/common/schema').Block | undefined} The block of the circle's representative. */
export function useCircleBlock(circleId) {
  return useBlockedUsers().data?.find((block) => block.circleId === circleId);
}

/** The mutation takes `{userId, name}`. It shows its own toast, because success unmounts the calling control. */
function useBlockMutation({ sendRequest, successTextKey, onError }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const services = useDataServices();
  const { api, userId, queryClient } = services;

  async function changeBlock({ userId: blockedUserId }) {
    await sendRequest(api, blockedUserId);
    const queryKey = getRefreshKey(getBlockedUsersKey(userId));
    // A refresh that started earlier would restore the previous list.
    await queryClient.cancelQueries({ queryKey });
    // A failed refresh does not reject here: the server has stored the change, and the query retries periodically.
    await queryClient.invalidateQueries({ queryKey });
    queryClient.invalidateQueries({ queryKey: getMessagesKey(userId) });
  }

  return useMutation({
    mutationFn: changeBlock,
    onSuccess: (_, { name }) => showToast({ message: t(successTextKey, { name }) }),
    onError,
  });
}

export function useBlockUser() {
  return useBlockMutation({ sendRequest: createBlock, successTextKey: 'blocks.blocked' });
}

export function useUnblockUser() {
  const { showErrorToast } = useToast();
  return useBlockMutation({
    sendRequest: deleteBlock,
    successTextKey: 'blocks.unblocked',
    onError: showErrorToast,
  });
}
