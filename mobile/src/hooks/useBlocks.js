import { useMemo } from 'react';
import { queryKeys } from '../context/data/queryKeys';
import { useDataServices, useDataServicesGetter } from '../context/DataContext';
import { readBlockedUsers, saveBlockedUsers } from '../database/userData';
import { createBlock, deleteBlock, fetchBlockedUsers } from '../services/blocks';
import { useOfflineQuery } from './useOfflineQuery';

async function refreshBlockedUsers({ api, userId, userDatabase, queryClient }, signal) {
  const blocks = await fetchBlockedUsers(api, signal);
  queryClient.setQueryData(queryKeys.blockedUsers(userId), blocks);
  await saveBlockedUsers(userDatabase, userId, blocks);
}

/** `data` is undefined while loading and when signed out. */
export function useBlockedUsers() {
  const services = useDataServices();
  const { userId, userDatabase } = services;
  const { data, error, refetch } = useOfflineQuery({
    queryKey: queryKeys.blockedUsers(userId),
    readStored: () => readBlockedUsers(userDatabase, userId),
    refresh: ({ signal }) => refreshBlockedUsers(services, signal),
    enabled: userId !== null,
  });
  return { data, error, refetch };
}

/** @returns {Set<number>} */
export function useBlockedCircleIds() {
  const { data: blocks } = useBlockedUsers();
  return useMemo(() => new Set(blocks?.flatMap((block) => block.circleId ?? [])), [blocks]);
}

/** Both actions are stable and need a connection. They reject on failure, so they serve as a `mutationFn`. */
export function useBlockActions() {
  const getServices = useDataServicesGetter();
  return useMemo(() => {
    async function sendAndRefresh(sendRequest, blockedUserId) {
      const services = getServices();
      await sendRequest(services.api, blockedUserId);
      await refreshBlockedUsers(services);
    }
    return {
      blockUser: (userId) => sendAndRefresh(createBlock, userId),
      unblockUser: (userId) => sendAndRefresh(deleteBlock, userId),
    };
  }, [getServices]);
}
