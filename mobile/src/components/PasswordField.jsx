import { createTextRules } from '@meguri/common/validationRules';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../constants/limits';
import FormTextField from './FormTextField';

/** With `isNew`, it requires the minimum length and lets a password manager suggest a password. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const limits = { minLength: MIN_PASSWORD_LENGTH };
  return (
    <FormTextField
      name="password"
      label={t('auth.password')}
      icon="lock"
      isPassword
      hint={isNew ? t('auth.passwordHint', limits) : undefined}
      rules={isNew ? createTextRules(t, limits) : { required: t('validation.required') }}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
