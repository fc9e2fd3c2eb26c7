import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * The part of an application form that the server does not have.
 * @typedef {object} StoredDraft
 * @property {number | null} applicationId Null until the first step has been saved on the server.
 * @property {number} stepIndex
 * @property {import('@meguri/common/schema').DraftChanges} changes
 */

function getKeyPrefix(userId) {
  return `applicationDraft.${userId}.`;
}

/** @returns {Promise<StoredDraft | null>} */
export async function readStoredDraft(userId, eventId) {
  return JSON.parse(await AsyncStorage.getItem(getKeyPrefix(userId) + eventId));
}

/** @param {StoredDraft} draft */
export function writeStoredDraft(userId, eventId, draft) {
  return AsyncStorage.setItem(getKeyPrefix(userId) + eventId, JSON.stringify(draft));
}

export function removeStoredDraft(userId, eventId) {
  return AsyncStorage.removeItem(getKeyPrefix(userId) + eventId);
}

export async function eraseUserDrafts(userId) {
  const keys = await AsyncStorage.getAllKeys();
  const draftKeys = keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
  await Promise.all(draftKeys.map((key) => AsyncStorage.removeItem(key)));
}
