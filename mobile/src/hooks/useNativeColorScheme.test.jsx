import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the theme setting %s sets the native color scheme to %s', async (themeSetting, expectedScheme) => {
  await AsyncStorage.setItem('setting.theme', themeSetting);

  const { adapters } = await renderApp();

  await waitFor(() => expect(adapters.setNativeColorScheme).toHaveBeenLastCalledWith(expectedScheme));
});
