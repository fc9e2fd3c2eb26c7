import { requireArrays } from './responseBody';

export async function fetchBlockedUsers(api, signal) {
  return requireArrays(await api.get('/blocks', { signal }), ['blocks']).blocks;
}

export async function createBlock(api, blockedUserId) {
  await api.post('/blocks', { blockedUserId });
}

export async function deleteBlock(api, blockedUserId) {
  await api.delete(`/blocks/${blockedUserId}`);
}
