import axios from 'axios';
import { Appearance, Linking } from 'react-native';
import { documents } from './documents';
import { fileStorage } from './fileStorage';
import { sqlite } from './sqlite';
import { tokenStorage } from './tokenStorage';

/** The device's implementation of everything that development and tests replace. */
export const deviceAdapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  // XMLHttpRequest reports progress and accepts `{uri, name, type}` form parts. The global fetch does not.
  httpAdapter: axios.getAdapter('xhr'),
  createFilePart: async ({ uri, mimeType }) => ({ uri, name: 'upload', type: mimeType }),
  openSocket: (url) => new WebSocket(url),
  sqlite,
  tokenStorage,
  fileStorage,
  documents,
  openSystemSettings: () => Linking.openSettings(),
  setNativeColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
};
