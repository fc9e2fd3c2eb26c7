import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getBlockedUsersKey,
  getCircleDetailsKey,
  getMessagesKey,
  getRefreshKey,
} from '../context/data/queryKeys';
import { restartQueries } from '../context/data/restartRefresh';
import { useDataServices } from '../context/DataContext';
import { useToast } from '../context/ToastContext';
import { markCircleDetailsStale } from '../database/circleDetails';
import { readUserResource, saveUserResource } from '../database/userData';
import { runInBackground } from '../services/backgroundTask';
import { createBlock, deleteBlock, fetchBlockedUsers } from '../services/blocks';
import { useOfflineQuery, useStoredQuery } from './useOfflineQuery';

function getCircleIds(blocks) {
  return new Set(blocks?.flatMap((block) => block.circleId ?? []));
}

/** Renders `blocks` at once, and then stores them. */
async function storeBlocks({ userId, userDatabase, catalogDatabase, queryClient }, blocks) {
  const previousCircleIds = getCircleIds(queryClient.getQueryData(getBlockedUsersKey(userId)));
  queryClient.setQueryData(getBlockedUsersKey(userId), blocks);
  await saveUserResource(userDatabase, userId, 'blockedUsers', blocks);

  // The server sends a blocked circle's detail without content, so unblocking needs a new download.
  const circleIds = getCircleIds(blocks);
  const unblockedCircleIds = Array.from(previousCircleIds).filter((circleId) => !circleIds.has(circleId));
  if (unblockedCircleIds.length === 0) return;
  const queryKey = getRefreshKey(getCircleDetailsKey(userId));
  // A running download stores its response even if it is cancelled, so the new one starts after it.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await markCircleDetailsStale(catalogDatabase, userId, unblockedCircleIds);
  queryClient.invalidateQueries({ queryKey });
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
    refreshData: async ({ signal }) => storeBlocks(services, await fetchBlockedUsers(services.api, signal)),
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

function removeBlock(blocks, { userId }) {
  return blocks.filter((block) => block.userId !== userId);
}

/** The response has no body. The next refresh completes the entry with the server's names and circle. */
function addBlock(blocks, { userId, name, circleId = null }) {
  const block = {
    userId,
    displayName: name,
    circleId,
    circleName: null,
    createdAt: new Date().toISOString(),
  };
  return [block, ...removeBlock(blocks, block)];
}

/** The mutation takes `{userId, name}`. It shows its own toast, because success unmounts the calling control. */
function useBlockMutation({ sendRequest, transformBlocks, successTextKey, onError }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const services = useDataServices();
  const { api, userId, queryClient } = services;
  const queryKey = getBlockedUsersKey(userId);

  async function changeBlock(blockedUser) {
    await sendRequest(api, blockedUser.userId);
    // A refresh that started earlier would restore the previous list.
    await queryClient.cancelQueries({ queryKey: getRefreshKey(queryKey) });
    const blocks = queryClient.getQueryData(queryKey);
    // Sign-out removes the query, and a later response must not store the list again.
    if (blocks === undefined) return;
    runInBackground(storeBlocks(services, transformBlocks(blocks ?? [], blockedUser)));
  }

  return useMutation({
    mutationFn: changeBlock,
    onSuccess: (_, { name }) => showToast({ message: t(successTextKey, { name }) }),
    onError,
    // Also after a failure: a lost response hides a change that was made.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: getRefreshKey(queryKey) });
      restartQueries(queryClient, getMessagesKey(userId));
    },
  });
}

/** The mutation also takes the blocked user's `circleId`, if it is known. */
export function useBlockUser() {
  return useBlockMutation({
    sendRequest: createBlock,
    transformBlocks: addBlock,
    successTextKey: 'blocks.blocked',
  });
}

export function useUnblockUser() {
  const { showErrorToast } = useToast();
  return useBlockMutation({
    sendRequest: deleteBlock,
    transformBlocks: removeBlock,
    successTextKey: 'blocks.unblocked',
    onError: showErrorToast,
  });
}
