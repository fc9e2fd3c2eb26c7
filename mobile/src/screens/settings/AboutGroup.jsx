import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import ContactRow from './ContactRow';
import SettingsGroup from './SettingsGroup';

export default function AboutGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SettingsGroup title={t('settings.about')}>
      <ListRow icon="file-text" label={t('terms.title')} onPress={() => navigation.navigate('Terms')} />
      <ListRow icon="shield" label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      <ContactRow />
    </SettingsGroup>
  );
}
