import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';
import ja from './ja.json';

export const LANGUAGES = ['en', 'ja'];
export const DEFAULT_LANGUAGE = 'en';

// Hermes has no Intl.PluralRules, so i18next selects `_one` in Japanese too. Both languages define both forms.
export const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});
