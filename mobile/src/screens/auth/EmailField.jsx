import { createEmailRules } from '@meguri/common/validationRules';
import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/FormTextField';

export default function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      icon="mail"
      rules={createEmailRules(t)}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
