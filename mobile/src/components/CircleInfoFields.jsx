import { createReadingRules, createTextRules } from '@meguri/common/validationRules';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_BIO_LENGTH,
  MAX_CIRCLE_NAME_LENGTH,
  MAX_GENRE_LENGTH,
  MAX_READING_LENGTH,
} from '../constants/limits';
import FormTextField from './FormTextField';
import LinksField from './LinksField';

/**
 * The text fields of a circle in the enclosing form. `prefix` is prepended to their names.
 * `isPublic` tells whether the values reach the catalog.
 */
export default function CircleInfoFields({ prefix = '', isPublic = true }) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const nameRules = createTextRules(t, { isRequired: true, maxLength: MAX_CIRCLE_NAME_LENGTH });
  const readingRules = createReadingRules(t, { maxLength: MAX_READING_LENGTH });
  const singleLineFields = [
    { name: 'name', rules: nameRules },
    {
      name: 'nameKana',
      rules: readingRules,
      hint: t(isPublic ? 'circleForm.readingHint' : 'circleForm.kanaHint'),
    },
    { name: 'repName', rules: nameRules, hint: isPublic ? t('circleForm.repNameHint') : undefined },
    { name: 'repNameKana', rules: readingRules },
    { name: 'genre', rules: createTextRules(t, { maxLength: MAX_GENRE_LENGTH }) },
  ];

  return (
    <>
      {singleLineFields.map(({ name, rules, hint }, index) => (
        <FormTextField
          key={name}
          name={prefix + name}
          label={t(`circleForm.${name}`)}
          hint={hint}
          rules={rules}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(prefix + (singleLineFields[index + 1]?.name ?? 'bio'))}
        />
      ))}
      <FormTextField
        name={`${prefix}bio`}
        label={t('circleForm.bio')}
        rules={createTextRules(t, { maxLength: MAX_BIO_LENGTH })}
        counterLimit={MAX_BIO_LENGTH}
        multiline
      />
      <LinksField name={`${prefix}links`} />
    </>
  );
}
