import { createContext, useContext, useLayoutEffect } from 'react';
import { useStoredState } from '../hooks/useStoredState';
import { i18n } from '../locales';

const PreferencesContext = createContext(null);

export function PreferencesProvider({ children }) {
  const [theme, setTheme] = useStoredState('console.theme', 'system');
  const [language, setLanguage] = useStoredState('console.language', i18n.language);

  useLayoutEffect(() => {
    document.documentElement.dataset.theme = theme;
    document.documentElement.lang = language;
    i18n.changeLanguage(language);
  }, [theme, language]);

  return (
    <PreferencesContext value={{ theme, setTheme, language, setLanguage }}>{children}</PreferencesContext>
  );
}

export function usePreferences() {
  return useContext(PreferencesContext);
}
