import { useLocales } from 'expo-localization';
import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { useStoredSetting } from '../hooks/useStoredSetting';
import { DEFAULT_LANGUAGE, i18n, LANGUAGES } from '../locales';

const LanguageContext = createContext(null);

export function LanguageProvider({ children }) {
  const systemLocale = useLocales().find((locale) => LANGUAGES.includes(locale.languageCode));
  const systemLanguage = systemLocale?.languageCode ?? DEFAULT_LANGUAGE;
  const [languageSetting, setLanguageSetting] = useStoredSetting('language', 'system');
  const language = LANGUAGES.includes(languageSetting) ? languageSetting : systemLanguage;
  const value = useMemo(
    () => ({ language, languageSetting, setLanguageSetting }),
    [language, languageSetting, setLanguageSetting],
  );

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  if (!languageSetting) return null;
  return <LanguageContext value={value}>{children}</LanguageContext>;
}

/** `language` is `en` or `ja`. `languageSetting` can also be `system`. */
export function useLanguage() {
  return useContext(LanguageContext);
}
