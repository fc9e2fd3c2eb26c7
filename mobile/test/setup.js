import { focusManager, timeoutManager } from '@tanstack/react-query';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { resetAsyncStorage } from './asyncStorage';
import { connectDeviceEvents, resetKeyboard } from './deviceEvents';
import { cancelPendingRequests } from './httpStub';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-navigation-bar', () => ({
  NavigationBar: Object.assign(() => null, { setStyle: () => {} }),
}));
jest.mock('expo-video', () => jest.requireActual('./mocks/expoVideo'));
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./mocks/Modal'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 90 }),
}));

// The query cache's garbage collection timers would keep the Jest process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

connectDeviceEvents();
configure({ asyncUtilTimeout: 20_000 });

beforeEach(resetAsyncStorage);
beforeEach(resetKeyboard);
beforeEach(() => focusManager.setFocused(true));

// The library's own cleanup first waits for a macrotask, during which the timers of lists and navigators would
// update the tree outside act().
afterEach(async () => {
  await cleanupAsync();
  cancelPendingRequests();
});
