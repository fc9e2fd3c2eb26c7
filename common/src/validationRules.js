import { countCodePoints } from './text.js';

const KANA_LETTER = /[ぁ-ゖァ-ヺ]/;
const READING_CHARACTERS = /^[\u3099\u309Aぁ-ゖァ-ヺー・ゝゞヽヾ ]+$/;

/** Returns react-hook-form rules for a text field. Its own `maxLength` rule would count UTF-16 units. */
export function createTextRules(t, { isRequired = false, minLength = 0, maxLength = Infinity }) {
  return {
    validate: {
      required: (text) => !isRequired || text.trim() !== '' || t('validation.required'),
      minLength: (text) => countCodePoints(text) >= minLength || t('validation.tooShort', { minLength }),
      maxLength: (text) => countCodePoints(text) <= maxLength || t('validation.tooLong', { maxLength }),
    },
  };
}

export function createEmailRules(t) {
  return {
    required: t('validation.required'),
    pattern: { value: /^\s*[^\s@]+@[^\s@]+\s*$/, message: t('validation.email') },
  };
}

/** A reading has at least one kana letter. NFKC folds half-width katakana and the ideographic space. */
export function isKanaReading(text) {
  const normalizedText = text.normalize('NFKC');
  return KANA_LETTER.test(normalizedText) && READING_CHARACTERS.test(normalizedText);
}

export function createReadingRules(t, { maxLength }) {
  const { validate } = createTextRules(t, { isRequired: true, maxLength });
  return { validate: { ...validate, kana: (text) => isKanaReading(text) || t('validation.kana') } };
}

/** Parses digits of either width, with optional thousands separators. Returns NaN for any other text. */
export function parseInteger(text) {
  const digits = text.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(digits) ? Number(digits.replaceAll(',', '')) : NaN;
}

export function createIntegerRules(t, { min = 0, max }) {
  function validateInteger(text) {
    const value = parseInteger(text);
    return (value >= min && value <= max) || t('validation.integer', { min, max });
  }
  return { validate: validateInteger };
}
