import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import ArtworkTile from '../../../components/ArtworkTile';
import Button from '../../../components/Button';
import ConnectionNotice from '../../../components/ConnectionNotice';
import EmptyView from '../../../components/EmptyView';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import RefreshErrorNotice from '../../../components/RefreshErrorNotice';
import Screen from '../../../components/Screen';
import ScreenFooter from '../../../components/ScreenFooter';
import ScreenHeader from '../../../components/ScreenHeader';
import Skeleton, { SkeletonBlock } from '../../../components/Skeleton';
import { MAX_ARTWORK_COUNT } from '../../../constants/limits';
import { ARTWORK_ASPECT_RATIO, spacing } from '../../../constants/theme';
import { useArtworks } from '../../../hooks/useArtworks';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';

const COLUMN_COUNT = 2;

export default function ArtworksScreen() {
  const { t } = useTranslation();
  const artworksQuery = useArtworks();
  const count = artworksQuery.data?.length;

  return (
    <Screen>
      <ScreenHeader title={t('artworks.title')} subtitle={count > 0 && t('artworks.count', { count })} />
      <QueryView query={artworksQuery} skeleton={<ArtworkGridSkeleton />}>
        {(artworks) => (
          <ArtworkGrid
            artworks={artworks}
            refreshError={artworksQuery.error}
            onRefresh={artworksQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ArtworkGrid({ artworks, refreshError, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(onRefresh);
  const isFull = artworks.length >= MAX_ARTWORK_COUNT;
  const openEditor = (artworkId) => navigation.navigate('ArtworkEditor', { artworkId });

  if (artworks.length === 0) {
    return (
      <EmptyView
        icon="image"
        title={t('artworks.emptyTitle')}
        message={t('artworks.emptyMessage')}
        actionLabel={t('artworks.add')}
        onAction={openEditor}
      />
    );
  }
  return (
    <>
      <FlatList
        data={artworks}
        numColumns={COLUMN_COUNT}
        ListHeaderComponent={
          <>
            <ConnectionNotice message={t('forms.offline')} style={styles.notice} />
            <RefreshErrorNotice error={refreshError} style={styles.notice} onRetry={onRefresh} />
          </>
        }
        renderItem={({ item }) => (
          <ArtworkTile artwork={item} style={styles.cell} onPress={() => openEditor(item.id)} />
        )}
        refreshControl={refreshControl}
        contentContainerStyle={styles.grid}
      />
      <ScreenFooter>
        {isFull && <Notice message={t('artworks.full', { maxCount: MAX_ARTWORK_COUNT })} />}
        <Button icon="plus" label={t('artworks.add')} disabled={isFull} onPress={() => openEditor()} />
      </ScreenFooter>
    </>
  );
}

function ArtworkGridSkeleton() {
  return (
    <Skeleton style={[styles.grid, styles.skeleton]}>
      {Array.from({ length: COLUMN_COUNT * 2 }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock width="100%" aspectRatio={ARTWORK_ASPECT_RATIO} />
          <SkeletonBlock width="60%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
  cell: { width: `${100 / COLUMN_COUNT}%`, gap: spacing.sm, padding: spacing.sm },
  notice: { margin: spacing.sm },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
});
