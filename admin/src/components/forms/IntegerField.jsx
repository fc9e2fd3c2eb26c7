import { createIntegerRules } from '@meguri/common/validationRules';
import { useTranslation } from 'react-i18next';
import Field from './Field';

/** The form value stays text, which may have commas and full-width digits. Read it with `parseInteger`. */
export default function IntegerField({ range, ...props }) {
  const { t } = useTranslation();
  return <Field required inputMode="numeric" rules={createIntegerRules(t, range)} {...props} />;
}
