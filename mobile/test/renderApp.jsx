import { renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../App';
import { saveSession } from '../src/services/sessionStorage';
import { createTestFileStorage } from './fileStorage';
import { createHttpStub } from './httpStub';
import { createSocketStub } from './socketStub';
import { createTestSqlite } from './sqlite';

/** @type {import('@meguri/common/schema').User} */
export const TEST_USER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'attendee@example.com',
  displayName: 'Attendee',
  language: 'en',
  hasPassword: true,
  isAdministrator: false,
  adultConfirmed: false,
  deletionRequestedAt: null,
  createdAt: '2027-01-01T00:00:00Z',
};

function createMemoryTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
}

/** Creates the adapters of a test phone, with a stored session if `user` is given. */
export async function createTestDevice({ routes = {}, user, adapters: overrides }) {
  const { httpAdapter, requests } = createHttpStub(routes);
  const { openSocket, sendLiveUpdate } = createSocketStub();
  const adapters = {
    apiUrl: 'https://api.example.com',
    httpAdapter,
    createFilePart: async ({ uri }) => uri,
    openSocket,
    sqlite: createTestSqlite(),
    tokenStorage: createMemoryTokenStorage(),
    fileStorage: createTestFileStorage(),
    documents: {
      printHtml: jest.fn(),
      sharePdf: jest.fn(),
      shareTextFile: jest.fn(),
      deleteSharedFiles: jest.fn(),
    },
    openSystemSettings: jest.fn(),
    setNativeColorScheme: jest.fn(),
    ...overrides,
  };
  if (user) await saveSession(adapters.tokenStorage, { token: 'test-token', user });
  return { adapters, requests, sendLiveUpdate };
}

/**
 * Renders the whole app at the deep link `path` (or a promise of it), signed in as `user` if given.
 * `routes` is the HTTP stub's table; a test may change it later. `adapters` overrides single adapters.
 */
export async function renderApp({ path = '', ...options } = {}) {
  const device = await createTestDevice(options);
  jest.spyOn(Linking, 'getInitialURL').mockImplementation(async () => `meguri://${await path}`);

  await renderAsync(<App adapters={device.adapters} />);
  return device;
}

/** Closes the app and launches it again with the same storage adapters. Without `routes` it is offline. */
export async function restartApp({ sqlite, fileStorage, tokenStorage }, options) {
  await screen.unmountAsync();
  return renderApp({ adapters: { sqlite, fileStorage, tokenStorage }, ...options });
}
