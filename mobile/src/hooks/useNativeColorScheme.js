import { useEffect } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useTheme } from '../context/ThemeContext';

/** Applies the theme setting to what the system draws for the app, such as pickers and the share dialog. */
export function useNativeColorScheme() {
  const { setNativeColorScheme } = useAdapters();
  const { themeSetting } = useTheme();

  useEffect(() => {
    setNativeColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
  }, [setNativeColorScheme, themeSetting]);
}
