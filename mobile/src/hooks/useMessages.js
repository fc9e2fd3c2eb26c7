import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import isDeepEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { getMessagesKey } from '../context/data/queryKeys';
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

function getCircleMessagesKey(userId, eventId, circleId) {
  return [...getMessagesKey(userId), 'circle', eventId, circleId];
}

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

/** @returns {MessageFeed} Until the server answers, `messages` is the newest page stored on the device. */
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
    const signedOutKey = getCircleMessagesKey(null, eventId, circleId);
    return isDeepEqual(previousQuery?.queryKey, signedOutKey) ? previousData : undefined;
  }

  const { data: storedMessages } = useQuery({
    queryKey: [...getMessagesKey(userId), 'stored', eventId, circleId],
    queryFn: () => readCircleMessages(catalogDatabase, scope, circleId),
  });
  const query = useInfiniteQuery({
    ...PAGINATION,
    queryKey: getCircleMessagesKey(userId, eventId, circleId),
    queryFn: downloadPage,
    placeholderData: keepSignedOutData,
    select: flattenPages,
  });
  return { messages: useUnblockedMessages(query.data ?? storedMessages), query };
}

/** @returns {MessageFeed} The messages to the user's circle. */
export function useInbox() {
  const { api, userId } = useDataServices();
  const query = useInfiniteQuery({
    ...PAGINATION,
    queryKey: [...getMessagesKey(userId), 'inbox'],
    queryFn: ({ pageParam: cursor }) => fetchInbox(api, { cursor }),
    select: flattenPages,
    enabled: userId !== null,
  });
  return { messages: useUnblockedMessages(query.data), query };
}

export function useUnreadMessageCount() {
  const { api, userId } = useDataServices();
  const { data: page } = useQuery({
    queryKey: [...getMessagesKey(userId), 'unreadCount'],
    queryFn: () => fetchInbox(api, { limit: 1 }),
    enabled: userId !== null,
  });
  return page?.unreadCount ?? 0;
}

function useInvalidateMessages() {
  const { queryClient, userId } = useDataServices();
  return function invalidateMessages() {
    queryClient.invalidateQueries({ queryKey: getMessagesKey(userId) });
  };
}

export function useLiveMessages() {
  useLiveUpdates('messages', useInvalidateMessages());
}

function useMessageMutation(sendRequest) {
  const { api } = useDataServices();
  const invalidateMessages = useInvalidateMessages();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: invalidateMessages,
  });
}

export function useCreateMessage() {
  const idempotencyKey = useIdempotencyKey();
  return useMessageMutation((api, message) => createMessage(api, message, idempotencyKey));
}

export function useDeleteMessage() {
  return useMessageMutation(deleteMessage);
}

export function useCreateReply() {
  return useMessageMutation(createReply);
}

export function useDeleteReply() {
  return useMessageMutation(deleteReply);
}

export function useMarkInboxRead() {
  return useMessageMutation(markInboxRead);
}
