import { NavigationBar } from 'expo-navigation-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * When Android recreates the activity, as after a change of text size, the app mounts again in a window with light
 * navigation buttons. expo-navigation-bar skips a style equal to its cached one, so this resets the cache to `light`.
 */
export function useNavigationBarReset() {
  useEffect(() => {
    if (Platform.OS === 'android') NavigationBar.setStyle('light');
  }, []);
}
