import AsyncStorage from '@react-native-async-storage/async-storage';

const { removeItem } = AsyncStorage;

/** Makes every `removeItem` reject, as on a full disk, until the test ends. */
export function failAsyncStorageRemovals() {
  AsyncStorage.removeItem = () => Promise.reject(new Error('No space left on device'));
}

export function resetAsyncStorage() {
  AsyncStorage.removeItem = removeItem;
  return AsyncStorage.clear();
}
