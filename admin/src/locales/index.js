import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';
import ja from './ja.json';

export const LANGUAGE_NAMES = { en: 'English', ja: '日本語' };

export const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: navigator.language.startsWith('ja') ? 'ja' : 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders every value as text.
  interpolation: { escapeValue: false },
});
