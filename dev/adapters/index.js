import { deviceAdapters } from '@meguri/mobile/src/adapters';
import { Platform } from 'react-native';
import { documents } from './documents';
import { fileStorage } from './fileStorage';
import { sqlite } from './sqlite';
import { tokenStorage } from './tokenStorage';

/** Replacements for the native modules that throw in a browser. */
const browserAdapters = {
  // Browser tests share one bundle and set MEGURI_API_URL to the address of their own server.
  apiUrl: globalThis.MEGURI_API_URL ?? deviceAdapters.apiUrl,
  createFilePart: async ({ uri }) => (await fetch(uri)).blob(),
  sqlite,
  tokenStorage,
  fileStorage,
  documents,
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  setNativeColorScheme: () => {},
};

export const developmentAdapters =
  Platform.OS === 'web' ? { ...deviceAdapters, ...browserAdapters } : deviceAdapters;
