import { useTranslation } from 'react-i18next';
import Field from './Field';

export default function PasswordField(props) {
  const { t } = useTranslation();
  return (
    <Field
      name="password"
      type="password"
      autoComplete="current-password"
      label={t('auth.password')}
      required
      rules={{ required: t('validation.required') }}
      {...props}
    />
  );
}
