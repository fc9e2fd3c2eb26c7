import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDateInput } from '../../utils/dateInput';
import DateField from './DateField';
import RequiredField from './RequiredField';

export default function EventBasicFields() {
  const { t } = useTranslation();
  const startDate = parseDateInput(useWatch({ name: 'startDate' }), { hasTime: false });
  return (
    <div className="grid gap-4 sm:grid-cols-2">
      <RequiredField name="name" label={t('settings.name')} className="sm:col-span-2" />
      <RequiredField name="venueName" label={t('settings.venue')} className="sm:col-span-2" />
      <DateField name="startDate" isRequired label={t('settings.startDate')} />
      <DateField name="endDate" isRequired fallbackDate={startDate} label={t('settings.endDate')} />
    </div>
  );
}
