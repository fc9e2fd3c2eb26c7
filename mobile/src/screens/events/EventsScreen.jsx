import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ErrorView from '../../components/ErrorView';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import { sizes, spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useEvents } from '../../hooks/useEvents';
import EventList from './EventList';
import EventsSkeleton from './EventsSkeleton';

export default function EventsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();

  return (
    <Screen>
      <View style={styles.header}>
        <Logo />
        <IconButton
          icon={user ? 'user' : 'log-in'}
          label={t(user ? 'events.account' : 'common.signIn')}
          onPress={() => navigation.navigate(user ? 'Settings' : 'Auth')}
        />
      </View>
      <EventsContent />
    </Screen>
  );
}

function EventsContent() {
  const { events, error, savedAt, refetch } = useEvents();

  if (!events && error) return <ErrorView error={error} onRetry={refetch} />;
  if (!events) return <EventsSkeleton />;
  return <EventList events={events} savedAt={savedAt} refreshError={error} onRefresh={refetch} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
