import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import ErrorView from '../../components/ErrorView';
import { spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import MessageCard from './MessageCard';
import MessageSkeleton from './MessageSkeleton';
import RefreshNotice from './RefreshNotice';

/**
 * Loads older messages as the end of the list comes into view.
 * @param {{feed: import('../../hooks/useMessages').MessageFeed, representativeId?: string | null,
 *   newMessageIds?: number[], emptyView: import('react').ReactElement}} props
 */
export default function MessageList({
  feed: { messages, query },
  representativeId,
  newMessageIds,
  emptyView,
}) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(query.refetch);
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;
  const isOutdated = messages && query.isError && !query.isFetchNextPageError;

  function renderEmptyState() {
    if (messages) return emptyView;
    if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
    return <MessageSkeleton cardCount={4} />;
  }

  return (
    <FlatList
      data={messages}
      renderItem={({ item }) => (
        <MessageCard
          message={item}
          representativeId={representativeId}
          isNew={newMessageIds?.includes(item.id)}
        />
      )}
      refreshControl={refreshControl}
      ListHeaderComponent={isOutdated ? <RefreshNotice query={query} /> : null}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={query.hasNextPage ? <NextPageControl query={query} /> : null}
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      onEndReached={() => canLoadMore && query.fetchNextPage()}
    />
  );
}

function NextPageControl({ query }) {
  const { t } = useTranslation();
  if (query.isFetchNextPageError && !query.isFetching)
    return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
  return (
    <Button
      variant="ghost"
      isCompact
      label={t('messages.older')}
      isLoading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
