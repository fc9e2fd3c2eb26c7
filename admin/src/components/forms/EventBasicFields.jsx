import { useTranslation } from 'react-i18next';
import RequiredField from './RequiredField';

export default function EventBasicFields() {
  const { t } = useTranslation();
  return (
    <div className="grid gap-4 sm:grid-cols-2">
      <RequiredField name="name" label={t('settings.name')} className="sm:col-span-2" />
      <RequiredField name="venueName" label={t('settings.venue')} className="sm:col-span-2" />
      <RequiredField name="startDate" type="date" label={t('settings.startDate')} />
      <RequiredField name="endDate" type="date" label={t('settings.endDate')} />
    </div>
  );
}
