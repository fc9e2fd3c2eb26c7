import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../test/renderApp';

let mockWindowStyle = 'light';

jest.unmock('expo-navigation-bar');
jest.mock('../../../node_modules/expo-navigation-bar/src/ExpoNavigationBar', () => ({
  setHidden() {},
  setStyle(style) {
    mockWindowStyle = style;
  },
}));

test('in the light theme, a recreated Android activity gets dark navigation buttons', async () => {
  const expectedStyle = Platform.select({ android: 'dark', ios: 'light' });
  await renderApp();
  await waitFor(() => expect(mockWindowStyle).toBe(expectedStyle));
  await screen.unmountAsync();
  mockWindowStyle = 'light';

  await renderApp();

  await waitFor(() => expect(mockWindowStyle).toBe(expectedStyle));
});
