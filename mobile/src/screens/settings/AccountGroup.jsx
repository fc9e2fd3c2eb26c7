import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import SettingsGroup from './SettingsGroup';

export default function AccountGroup({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SettingsGroup title={t('settings.account')}>
      <ListRow icon="user" label={t('auth.displayName')} onPress={() => navigation.navigate('DisplayName')} />
      {user.hasPassword && (
        <ListRow
          icon="lock"
          label={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
    </SettingsGroup>
  );
}
