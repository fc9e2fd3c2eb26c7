import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import enAccount from './en/account.json';
import enCatalog from './en/catalog.json';
import enChecks from './en/checks.json';
import enCircle from './en/circle.json';
import enCommon from './en/common.json';
import enData from './en/data.json';
import enMap from './en/map.json';
import jaAccount from './ja/account.json';
import jaCatalog from './ja/catalog.json';
import jaChecks from './ja/checks.json';
import jaCircle from './ja/circle.json';
import jaCommon from './ja/common.json';
import jaData from './ja/data.json';
import jaMap from './ja/map.json';

export const en = { ...enAccount, ...enCatalog, ...enChecks, ...enCircle, ...enCommon, ...enData, ...enMap };
export const ja = { ...jaAccount, ...jaCatalog, ...jaChecks, ...jaCircle, ...jaCommon, ...jaData, ...jaMap };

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
