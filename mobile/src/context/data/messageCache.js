// Applies changes that the server has confirmed to the downloaded messages, so that they show without a refresh.

import { updateCircleMessages } from '../../database/circleMessages';
import { runInBackground } from '../../services/backgroundTask';
import { removeById, upsertById } from '../../utils/lists';
import { getCircleMessagesKey, getInboxKey, getUnreadCountKey } from './queryKeys';

/** @typedef {(messages: import('@meguri/common/schema').Message[], pageIndex: number) => unknown[]} PageTransform */

/** @param {PageTransform} transformPage */
function updateFeeds(queryClient, queryKey, transformPage) {
  const updatePage = (page, pageIndex) => ({ ...page, messages: transformPage(page.messages, pageIndex) });
  queryClient.setQueriesData({ queryKey }, (feed) => feed && { ...feed, pages: feed.pages.map(updatePage) });
}

/** @param {PageTransform} transformPage */
function updateCirclePages({ userId, queryClient, catalogDatabase }, circleId, transformPage) {
  updateFeeds(queryClient, getCircleMessagesKey(userId, circleId), transformPage);
  const transformStoredPage = (messages) => transformPage(messages, 0);
  runInBackground(updateCircleMessages(catalogDatabase, userId, circleId, transformStoredPage));
}

/** The inbox is unaffected, because nobody can write to their own circle. */
export function addCachedMessage(services, message) {
  updateCirclePages(services, message.circleId, (messages, pageIndex) =>
    pageIndex === 0 ? upsertById(messages, message) : messages,
  );
}

export function replaceCachedMessage(services, message) {
  const replaceMessage = (messages) =>
    messages.map((current) => (current.id === message.id ? message : current));
  updateCirclePages(services, message.circleId, replaceMessage);
  updateFeeds(services.queryClient, getInboxKey(services.userId), replaceMessage);
}

export function removeCachedMessage(services, message) {
  const removeMessage = (messages) => removeById(messages, message.id);
  updateCirclePages(services, message.circleId, removeMessage);
  updateFeeds(services.queryClient, getInboxKey(services.userId), removeMessage);
}

export function clearCachedUnreadCount({ userId, queryClient }) {
  queryClient.setQueryData(getUnreadCountKey(userId), (page) => page && { ...page, unreadCount: 0 });
}
