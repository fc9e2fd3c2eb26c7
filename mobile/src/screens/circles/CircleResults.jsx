import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import AppText from '../../components/AppText';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCheckedParticipationIds } from '../../hooks/useChecks';
import CircleGridRow from './CircleGridRow';
import CircleRow from './CircleRow';
import { createGridRows } from './gridRows';
import NoCirclesView from './NoCirclesView';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList);

export default function CircleResults({
  catalog,
  filters,
  isGrid,
  width,
  header,
  onClearFilters,
  ...listProps
}) {
  const { t } = useTranslation();
  const checkedIds = useCheckedParticipationIds(catalog.event.id, { isEnabled: filters.isCheckedOnly });
  const participationIds = useMemo(
    () => catalog.searchParticipations({ ...filters, participationIds: checkedIds }),
    [catalog, filters, checkedIds],
  );
  const isRanked = filters.query.trim() !== '';
  const items = useMemo(
    () => (isGrid ? createGridRows(catalog, participationIds, isRanked) : participationIds),
    [catalog, participationIds, isGrid, isRanked],
  );
  const showsDay = filters.day === null && catalog.days.length > 1;
  const countText = t('circles.count', { count: participationIds.length });
  useAnnouncement(isRanked && countText);

  const renderItem = useCallback(
    ({ item }) => {
      if (isGrid) return <CircleGridRow catalog={catalog} row={item} width={width} showsDay={showsDay} />;
      return <CircleRow event={catalog.event} entry={catalog.getEntry(item)} showsDay={showsDay} />;
    },
    [catalog, isGrid, width, showsDay],
  );

  return (
    <AnimatedFlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (isGrid ? `grid-${item.participationIds[0]}` : `list-${item}`)}
      getItemType={() => (isGrid ? 'grid' : 'list')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={16}
      ListHeaderComponent={
        <>
          {header}
          {participationIds.length > 0 && (
            <AppText variant="footnote" color="textSecondary" style={styles.count}>
              {countText}
            </AppText>
          )}
        </>
      }
      ListEmptyComponent={
        <NoCirclesView catalog={catalog} filters={filters} onClearFilters={onClearFilters} />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: spacing.lg } });
