import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ConnectionNotice from '../../components/ConnectionNotice';
import ListPanel from '../../components/ListPanel';
import ListRow from '../../components/ListRow';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import ScreenContent from '../../components/ScreenContent';
import { spacing } from '../../constants/theme';
import { useApplications } from '../../hooks/useApplications';
import { useArtworks } from '../../hooks/useArtworks';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import ArtworkSection from '../circles/detail/ArtworkSection';
import InboxRow from '../messages/InboxRow';
import CircleIdentity from './CircleIdentity';
import UpcomingProductLists from './UpcomingProductLists';

/** @param {{circle: import('@meguri/common/schema').Circle}} props */
export default function CircleOverview({ circle, refreshError, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const artworks = useArtworks();
  const applications = useApplications();
  const refetchAll = () => Promise.all([onRefresh(), artworks.refetch(), applications.refetch()]);
  const refreshControl = usePullToRefresh(refetchAll);

  return (
    <ScreenContent refreshControl={refreshControl}>
      <ConnectionNotice message={t('forms.offline')} />
      <RefreshErrorNotice error={refreshError ?? artworks.error ?? applications.error} onRetry={refetchAll} />
      <CircleIdentity circle={circle} />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          isCompact
          icon="edit-2"
          label={t('myCircle.edit')}
          style={styles.action}
          onPress={() => navigation.navigate('CircleEditor')}
        />
        <Button
          variant="secondary"
          isCompact
          icon="eye"
          label={t('myCircle.preview')}
          style={styles.action}
          onPress={() => navigation.navigate('CirclePreview')}
        />
      </View>
      <ListPanel>
        <ListRow
          icon="image"
          label={t('artworks.title')}
          description={t('myCircle.artworksHint')}
          value={artworks.data?.length.toString()}
          onPress={() => navigation.navigate('Artworks')}
        />
        <ListRow
          icon="file-text"
          label={t('tabs.applications')}
          description={t('myCircle.applicationsHint')}
          value={applications.data?.length.toString()}
          onPress={() => navigation.navigate('Applications')}
        />
        <InboxRow />
      </ListPanel>
      <UpcomingProductLists applications={applications.data ?? []} />
      <ArtworkSection artworks={artworks.data ?? []} />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
