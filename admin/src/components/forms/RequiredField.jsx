import { createTextRules } from '@meguri/common/validationRules';
import { useTranslation } from 'react-i18next';
import Field from './Field';

export default function RequiredField(props) {
  const { t } = useTranslation();
  return <Field required rules={createTextRules(t, { isRequired: true })} {...props} />;
}
