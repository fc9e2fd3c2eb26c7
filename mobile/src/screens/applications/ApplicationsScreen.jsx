import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import ConnectionNotice from '../../components/ConnectionNotice';
import EmptyView from '../../components/EmptyView';
import QueryView from '../../components/QueryView';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SignedOutView from '../../components/SignedOutView';
import { spacing } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { useApplications } from '../../hooks/useApplications';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import ApplicationCard from './ApplicationCard';
import CardSkeleton from './CardSkeleton';

export default function ApplicationsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const applicationsQuery = useApplications();

  return (
    <Screen>
      <ScreenHeader isRoot title={t('tabs.applications')} />
      {user ? (
        <>
          <ConnectionNotice message={t('applications.offline')} style={styles.notice} />
          <QueryView query={applicationsQuery} skeleton={<CardSkeleton heights={[168, 168, 168]} />}>
            {(applications) => (
              <ApplicationList
                applications={applications}
                refreshError={applicationsQuery.error}
                onRefresh={applicationsQuery.refetch}
              />
            )}
          </QueryView>
        </>
      ) : (
        <SignedOutView
          icon="file-text"
          title={t('applications.signedOutTitle')}
          message={t('applications.signedOutMessage')}
        />
      )}
    </Screen>
  );
}

function ApplicationList({ applications, refreshError, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(onRefresh);
  const emptyView = (
    <EmptyView
      icon="file-text"
      title={t('applications.emptyTitle')}
      message={t('applications.emptyMessage')}
      actionLabel={t('applications.browseEvents')}
      onAction={() => navigation.navigate('Events')}
    />
  );

  return (
    <>
      <RefreshErrorNotice error={refreshError} style={styles.notice} onRetry={onRefresh} />
      <FlatList
        data={applications}
        renderItem={({ item }) => <ApplicationCard application={item} />}
        ListEmptyComponent={emptyView}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
