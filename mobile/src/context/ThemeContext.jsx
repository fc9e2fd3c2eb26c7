import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { palettes } from '../constants/theme';
import { useStoredSetting } from '../hooks/useStoredSetting';

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const [themeSetting, setThemeSetting] = useStoredSetting('theme', 'system');
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  const theme = useMemo(
    () => ({ colors: isDark ? palettes.dark : palettes.light, isDark, themeSetting, setThemeSetting }),
    [isDark, themeSetting, setThemeSetting],
  );

  if (!themeSetting) return null;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Renders `children` in the dark palette regardless of the setting. */
export function DarkThemeProvider({ children }) {
  const theme = useTheme();
  const darkTheme = useMemo(() => ({ ...theme, colors: palettes.dark, isDark: true }), [theme]);
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}

/** `themeSetting` is `system`, `light` or `dark`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns the style sheet that `createStyles` builds from the current palette. */
export function useStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
