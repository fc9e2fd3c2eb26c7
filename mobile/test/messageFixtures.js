export const AUTHOR_ID = '00000000-0000-4000-8000-000000000003';

/** @returns {import('@meguri/common/schema').Message} */
export function createMessage(overrides) {
  return {
    id: 1,
    circleId: 1,
    authorUserId: AUTHOR_ID,
    authorName: 'Aoi',
    body: 'Will you bring postcards?',
    createdAt: '2027-01-05T03:00:00Z',
    isUnread: false,
    reply: null,
    ...overrides,
  };
}

export function createMessagePage(messages, nextCursor = null) {
  return { messages, nextCursor, unreadCount: messages.filter(({ isUnread }) => isUnread).length };
}
