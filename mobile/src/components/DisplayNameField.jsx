import { createTextRules } from '@meguri/common/validationRules';
import { useTranslation } from 'react-i18next';
import { MAX_DISPLAY_NAME_LENGTH } from '../constants/limits';
import FormTextField from './FormTextField';

export default function DisplayNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t('auth.displayName')}
      icon="user"
      hint={t('auth.displayNameHint')}
      rules={createTextRules(t, { isRequired: true, maxLength: MAX_DISPLAY_NAME_LENGTH })}
      counterLimit={MAX_DISPLAY_NAME_LENGTH}
      {...fieldProps}
    />
  );
}
