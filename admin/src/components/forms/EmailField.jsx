import { createEmailRules } from '@meguri/common/validationRules';
import { useTranslation } from 'react-i18next';
import Field from './Field';

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <Field
      name="email"
      type="email"
      label={t('common.email')}
      required
      rules={createEmailRules(t)}
      {...props}
    />
  );
}
