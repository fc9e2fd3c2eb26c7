import { readdirSync, readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { resolveRepositoryPath } from '../../dev/support/paths.mjs';

function readMessages(language) {
  const directory = resolveRepositoryPath(`mobile/src/locales/${language}`);
  return Object.assign(
    {},
    ...readdirSync(directory).map((name) => JSON.parse(readFileSync(`${directory}/${name}`))),
  );
}

/** Returns the app's `t` function, so that one script can find controls in either language. */
export function createTranslator(language, messages = readMessages(language)) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: messages } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** Returns the back office's `t` function. */
export function createConsoleTranslator(language) {
  return createTranslator(
    language,
    JSON.parse(readFileSync(resolveRepositoryPath(`admin/src/locales/${language}.json`))),
  );
}
