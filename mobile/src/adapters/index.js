import axios from 'axios';
import { Linking } from 'react-native';
import { tokenStorage } from './tokenStorage';

/** The device's implementation of everything that development and tests replace. */
export const deviceAdapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  // XMLHttpRequest reports progress and accepts `{uri, name, type}` form parts. The global fetch does not.
  httpAdapter: axios.getAdapter('xhr'),
  tokenStorage,
  openSystemSettings: () => Linking.openSettings(),
};
