import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import CheckboxField from '../../components/forms/CheckboxField';
import Field from '../../components/forms/Field';
import IntegerField from '../../components/forms/IntegerField';
import { CUT_SIZE_RANGE } from '../../constants/limits';
import ZonedTimeField from './ZonedTimeField';

export default function ApplicationSettingsCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('applications.title')}>
      <CheckboxField name="applicationsEnabled" label={t('settings.applicationsEnabled')} />
      <div className="grid gap-4 sm:grid-cols-2">
        <ZonedTimeField name="applyOpensAt" defaultTime="00:00" label={t('settings.opensAt')} />
        <ZonedTimeField name="applyClosesAt" defaultTime="23:59" label={t('settings.closesAt')} />
        <IntegerField name="cutWidth" range={CUT_SIZE_RANGE} label={t('settings.cutWidth')} />
        <IntegerField name="cutHeight" range={CUT_SIZE_RANGE} label={t('settings.cutHeight')} />
      </div>
      <Field name="genres" rows={7} label={t('settings.genres')} hint={t('settings.genresHint')} />
      <Field name="terms" rows={5} label={t('settings.terms')} />
    </Card>
  );
}
