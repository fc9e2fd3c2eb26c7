import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import isDeepEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import {
  addCachedMessage,
  clearCachedUnreadCount,
  removeCachedMessage,
  replaceCachedMessage,
} from '../context/data/messageCache';
import {
  getCircleMessagesKey,
  getInboxKey,
  getMessagesKey,
  getUnreadCountKey,
} from '../context/data/queryKeys';
import { restartQueries } from '../context/data/restartRefresh';
import { useDataServices } from '../context/DataContext';
import { readCircleMessages, saveCircleMessages } from '../database/circleMessages';
import { runInBackground } from '../services/backgroundTask';
import {
  createMessage,
  createReply,
  deleteMessage,
  deleteReply,
  fetchCircleMessages,
  fetchInbox,
  markInboxRead,
} from '../services/messages';
import { useBlockedUsers } from './useBlocks';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useLiveUpdates } from './useLiveUpdates';

/**
 * @typedef {object} MessageFeed
 * @property {import('@meguri/common/schema').Message[] | undefined} messages Newest first.
 * @property {import('@tanstack/react-query').UseInfiniteQueryResult} query
 */

const PAGINATION = { initialPageParam: undefined, getNextPageParam: (page) => page.nextCursor };

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.messages);
}

/** The server omits blocked authors too, but `messages` can be older than a block. */
function useUnblockedMessages(messages) {
  const { data: blocks } = useBlockedUsers();
  return useMemo(() => {
    const blockedUserIds = new Set(blocks?.map((block) => block.userId));
    return messages?.filter((message) => !blockedUserIds.has(message.authorUserId));
  }, [messages, blocks]);
}

/** @returns {MessageFeed} Until the server responds, `messages` is the newest page stored on the device. */
export function useCircleMessages(eventId, circleId) {
  const { api, userId, catalogDatabase } = useDataServices();
  const scope = { userId, eventId };

  async function downloadPage({ pageParam: cursor, signal }) {
    const page = await fetchCircleMessages(api, circleId, { cursor, signal });
    if (!cursor) runInBackground(saveCircleMessages(catalogDatabase, scope, circleId, page.messages));
    return page;
  }

  /** Keeps the public messages mounted through a sign-in, so that the action that asked for it can continue. */
  function keepSignedOutData(previousData, previousQuery) {
    const signedOutKey = [...getCircleMessagesKey(null, circleId), eventId];
    return isDeepEqual(previousQuery?.queryKey, signedOutKey) ? previousData : undefined;
  }

  const { data: storedMessages } = useQuery({
    queryKey: [...getMessagesKey(userId), 'stored', eventId, circleId],
    queryFn: () => readCircleMessages(catalogDatabase, scope, circleId),
  });
  const query = useInfiniteQuery({
    ...PAGINATION,
    queryKey: [...getCircleMessagesKey(userId, circleId), eventId],
    queryFn: downloadPage,
    placeholderData: keepSignedOutData,
    select: flattenPages,
  });
  return { messages: useUnblockedMessages(query.data ?? storedMessages), query };
}

/** @returns {MessageFeed} The messages to the signed-in user's circle. */
export function useInbox() {
  const { api, userId } = useDataServices();
  const query = useInfiniteQuery({
    ...PAGINATION,
    queryKey: getInboxKey(userId),
    queryFn: ({ pageParam: cursor }) => fetchInbox(api, { cursor }),
    select: flattenPages,
  });
  return { messages: useUnblockedMessages(query.data), query };
}

export function useUnreadMessageCount() {
  const { api, userId } = useDataServices();
  const { data: page } = useQuery({
    queryKey: getUnreadCountKey(userId),
    queryFn: () => fetchInbox(api, { limit: 1 }),
    enabled: userId !== null,
  });
  return page?.unreadCount ?? 0;
}

function useInvalidateMessages() {
  const { queryClient, userId } = useDataServices();
  return function invalidateMessages() {
    restartQueries(queryClient, getMessagesKey(userId));
  };
}

export function useLiveMessages() {
  useLiveUpdates('messages', useInvalidateMessages());
}

/** `updateCache(services, result)` receives the result of `sendRequest(api, variables)`. */
function useMessageMutation(sendRequest, updateCache) {
  const services = useDataServices();
  const { api, userId, queryClient } = services;

  async function changeMessages(variables) {
    const result = await sendRequest(api, variables);
    // A refetch that started earlier would restore the previous messages.
    await queryClient.cancelQueries({ queryKey: getMessagesKey(userId) });
    updateCache(services, result);
  }

  // Also after a failure: the message may be gone, and a lost response hides a change that was made.
  return useMutation({ mutationFn: changeMessages, onSettled: useInvalidateMessages() });
}

export function useCreateMessage() {
  const idempotencyKey = useIdempotencyKey();
  return useMessageMutation((api, message) => createMessage(api, message, idempotencyKey), addCachedMessage);
}

/** The mutation takes the message. */
export function useDeleteMessage() {
  return useMessageMutation(async (api, message) => {
    await deleteMessage(api, message.id);
    return message;
  }, removeCachedMessage);
}

export function useCreateReply() {
  return useMessageMutation(createReply, replaceCachedMessage);
}

/** The mutation takes the message that has the reply. */
export function useDeleteReply() {
  return useMessageMutation(async (api, message) => {
    await deleteReply(api, message.id);
    return { ...message, reply: null };
  }, replaceCachedMessage);
}

export function useMarkInboxRead() {
  return useMessageMutation(markInboxRead, clearCachedUnreadCount);
}
