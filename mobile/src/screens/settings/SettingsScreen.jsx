import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenHeader from '../../components/ScreenHeader';
import { useSession } from '../../context/SessionContext';
import AboutGroup from './AboutGroup';
import AccountCard from './AccountCard';
import AccountGroup from './AccountGroup';
import DataGroup from './DataGroup';
import PreferencesGroup from './PreferencesGroup';
import SafetyGroup from './SafetyGroup';
import SignOutButton from './SignOutButton';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();

  return (
    <Screen>
      <ScreenHeader isRoot title={t('tabs.settings')} />
      <ScreenContent key={user?.id}>
        <AccountCard user={user} />
        {user && <AccountGroup user={user} />}
        <PreferencesGroup />
        {user && <SafetyGroup user={user} />}
        {user && <DataGroup user={user} />}
        <AboutGroup />
        {user && <SignOutButton />}
        <AppText variant="footnote" color="textSecondary" style={styles.version}>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
