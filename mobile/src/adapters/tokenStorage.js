import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
/** By default the iOS Keychain fails while the phone is locked, and a backup copies the token to another phone. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
