import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * The part of an application form that the server does not have.
 * @typedef {object} StoredDraft
 * @property {number | null} applicationId Null until the first step has been saved on the server.
 * @property {number} stepIndex
 * @property {import('@meguri/common/schema').DraftChanges} changes
 */

function getApplicationKey(userId, eventId = '') {
  return `applicationDraft.${userId}.${eventId}`;
}

function getInputKey(userId, inputName = '') {
  return `inputDraft.${userId}.${inputName}`;
}

/** @returns {Promise<StoredDraft | null>} */
export async function readStoredDraft(userId, eventId) {
  return JSON.parse(await AsyncStorage.getItem(getApplicationKey(userId, eventId)));
}

/** @param {StoredDraft} draft */
export function writeStoredDraft(userId, eventId, draft) {
  return AsyncStorage.setItem(getApplicationKey(userId, eventId), JSON.stringify(draft));
}

export function removeStoredDraft(userId, eventId) {
  return AsyncStorage.removeItem(getApplicationKey(userId, eventId));
}

/** Resolves to null if there is no draft of `inputName`. */
export async function readInputDraft(userId, inputName) {
  return JSON.parse(await AsyncStorage.getItem(getInputKey(userId, inputName)));
}

/** A null `draft` removes the stored one. */
export function writeInputDraft(userId, inputName, draft) {
  const key = getInputKey(userId, inputName);
  return draft === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(draft));
}

export async function eraseUserDrafts(userId) {
  const prefixes = [getApplicationKey(userId), getInputKey(userId)];
  const keys = await AsyncStorage.getAllKeys();
  const draftKeys = keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
  await Promise.all(draftKeys.map((key) => AsyncStorage.removeItem(key)));
}
