import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { resolveRepositoryPath } from '../../dev/support/paths.mjs';

/** Returns the `t` function of `workspace`, so that one script can find controls in either language. */
export function createTranslator(language, workspace = 'mobile') {
  const messages = JSON.parse(
    readFileSync(resolveRepositoryPath(`${workspace}/src/locales/${language}.json`)),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: messages } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

export function createConsoleTranslator(language) {
  return createTranslator(language, 'admin');
}
