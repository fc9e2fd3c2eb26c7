import { countCodePoints } from '@meguri/common/text';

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
