import AsyncStorage from '@react-native-async-storage/async-storage';
import { runInBackground } from './backgroundTask';

/** @typedef {import('@meguri/common/schema').Session} Session */

const USER_KEY = 'session.user';

/** @returns {Promise<Session | null>} */
export async function loadSession(tokenStorage) {
  const [token, userJson] = await Promise.all([tokenStorage.getToken(), AsyncStorage.getItem(USER_KEY)]);
  if (token && userJson) return { token, user: JSON.parse(userJson) };
  // The iOS Keychain survives a reinstall, which leaves a token without a user.
  await clearSession(tokenStorage);
  return null;
}

export function saveUser(user) {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** @param {Session} session */
export async function saveSession(tokenStorage, { token, user }) {
  await saveUser(user);
  await tokenStorage.setToken(token);
}

export async function clearSession(tokenStorage) {
  await tokenStorage.clearToken();
  // This can fail on a full disk. `loadSession` removes a user without a token at the next launch.
  runInBackground(AsyncStorage.removeItem(USER_KEY));
}
