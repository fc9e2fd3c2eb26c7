import { useMemo } from 'react';
import { queryKeys } from '../context/data/queryKeys';
import { useDataServices, useDataServicesGetter } from '../context/DataContext';
import { markCircleDetailsStale } from '../database/circleDetails';
import { readBlockedUsers, saveBlockedUsers } from '../database/userData';
import { createBlock, deleteBlock, fetchBlockedUsers } from '../services/blocks';
import { useOfflineQuery } from './useOfflineQuery';

function getCircleIds(blocks) {
  return new Set(blocks?.flatMap((block) => block.circleId ?? []));
}

async function refreshBlockedUsers({ api, userId, userDatabase, catalogDatabase, queryClient }, signal) {
  const blocks = await fetchBlockedUsers(api, signal);
  const previousCircleIds = getCircleIds(queryClient.getQueryData(queryKeys.blockedUsers(userId)));
  queryClient.setQueryData(queryKeys.blockedUsers(userId), blocks);
  await saveBlockedUsers(userDatabase, userId, blocks);

  // The server sends a blocked circle's detail without content, so unblocking needs a new download.
  const circleIds = getCircleIds(blocks);
  const unblockedCircleIds = Array.from(previousCircleIds).filter((circleId) => !circleIds.has(circleId));
  if (unblockedCircleIds.length === 0) return;
  await markCircleDetailsStale(catalogDatabase, userId, unblockedCircleIds);
  queryClient.invalidateQueries({ queryKey: queryKeys.refresh(queryKeys.circleDetails(userId)) });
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
  return useMemo(() => getCircleIds(blocks), [blocks]);
}

/** @returns {import('@meguri/common/schema').Block | undefined} The block of the circle's representative. */
export function useCircleBlock(circleId) {
  return useBlockedUsers().data?.find((block) => block.circleId === circleId);
}

/** Both actions are stable and need a connection. They reject on failure, so they serve as a `mutationFn`. */
export function useBlockActions() {
  const getServices = useDataServicesGetter();
  return useMemo(() => {
    async function sendAndRefresh(sendRequest, blockedUserId) {
      const services = getServices();
      await sendRequest(services.api, blockedUserId);
      await refreshBlockedUsers(services);
      services.queryClient.invalidateQueries({ queryKey: queryKeys.messages(services.userId) });
    }
    return {
      blockUser: (userId) => sendAndRefresh(createBlock, userId),
      unblockUser: (userId) => sendAndRefresh(deleteBlock, userId),
    };
  }, [getServices]);
}
