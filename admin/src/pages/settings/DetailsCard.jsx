import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import EventBasicFields from '../../components/forms/EventBasicFields';
import Field from '../../components/forms/Field';
import ImageField from '../../components/forms/ImageField';
import { useCurrentEvent } from '../../hooks/useEvents';

export default function DetailsCard() {
  const { t } = useTranslation();
  const { timeZone } = useCurrentEvent();
  // The browser lists one name per zone, and the stored name can be another.
  const timeZones = new Set([timeZone, ...Intl.supportedValuesOf('timeZone')]);
  return (
    <Card title={t('settings.details')}>
      <EventBasicFields />
      <Field
        name="timeZone"
        label={t('settings.timeZone')}
        hint={t('settings.timeZoneHint')}
        options={[...timeZones].map((name) => ({ value: name, label: name }))}
      />
      <ImageField
        name="bannerUrl"
        purpose="banner"
        label={t('settings.banner')}
        hint={t('settings.bannerHint')}
        aspectRatio={2}
        previewClassName="w-72"
      />
    </Card>
  );
}
