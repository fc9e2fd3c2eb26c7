import { useTranslation } from 'react-i18next';
import { useFormField } from '../hooks/useFormField';
import SwitchRow from './SwitchRow';

/** The field `adult` of the enclosing form. With `isForced` it shows as on and cannot be changed. */
export default function AdultField({ isForced = false }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('adult');
  return (
    <SwitchRow
      label={t('forms.adult')}
      description={t('forms.adultHint')}
      value={value || isForced}
      disabled={isForced}
      onChange={setValue}
    />
  );
}
