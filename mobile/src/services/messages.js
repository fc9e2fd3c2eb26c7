import { requireArrays } from './responseBody';

/** @returns {Promise<import('@meguri/common/schema').MessagePage>} */
export async function fetchCircleMessages(api, circleId, { cursor, signal }) {
  const response = await api.get(`/circles/${circleId}/messages`, { params: { cursor }, signal });
  return requireArrays(response, ['messages']);
}

/** @returns {Promise<import('@meguri/common/schema').InboxPage>} */
export async function fetchInbox(api, params) {
  return requireArrays(await api.get('/me/messages', { params }), ['messages']);
}

export async function markInboxRead(api, lastMessageId) {
  await api.post('/me/messages/read', { lastMessageId });
}

/** @returns {Promise<import('@meguri/common/schema').Message>} */
export async function createMessage(api, { circleId, body }, idempotencyKey) {
  return (await api.post(`/circles/${circleId}/messages`, { body }, { params: { idempotencyKey } })).data;
}

export async function deleteMessage(api, messageId) {
  await api.delete(`/messages/${messageId}`);
}

/** @returns {Promise<import('@meguri/common/schema').Message>} */
export async function createReply(api, { messageId, body }) {
  return (await api.post(`/messages/${messageId}/reply`, { body })).data;
}

export async function deleteReply(api, messageId) {
  await api.delete(`/messages/${messageId}/reply`);
}
