import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import EmptyView from '../../../components/EmptyView';
import { spacing } from '../../../constants/theme';
import { listHallItems, MAX_RESULT_COUNT, searchMap } from '../../../utils/map/listItems';
import MapListRow from './MapListRow';

/** The results for `query`. Without one, the hall as a list, which is the map's alternative for screen readers. */
export default function MapList({ catalog, checks, stops, day, hall, query, onClearQuery, onSelect }) {
  const { t } = useTranslation();
  const searchText = useDeferredValue(query.trim());
  const items = useMemo(
    () => (searchText ? searchMap(catalog, searchText, day) : listHallItems(catalog, checks, day, hall)),
    [catalog, checks, day, hall, searchText],
  );

  function renderItem({ item }) {
    if (item.section) {
      return (
        <AppText role="heading" variant="subheading" style={styles.heading}>
          {t(`map.sections.${item.section}`, { hall })}
        </AppText>
      );
    }
    const stopNumber = stops.find((stop) => stop.participationId === item.participationId)?.stopNumber;
    return (
      <MapListRow catalog={catalog} item={item} stopNumber={stopNumber} onPress={() => onSelect(item)} />
    );
  }

  if (items.length === 0 && searchText) {
    return (
      <EmptyView
        icon="search"
        title={t('circles.noResultsTitle')}
        message={t('circles.noResultsForQuery', { query: searchText })}
        actionLabel={t('common.clearSearch')}
        onAction={onClearQuery}
      />
    );
  }
  if (items.length === 0) {
    return <EmptyView icon="map" title={t('map.noCirclesTitle')} message={t('map.noCirclesMessage')} />;
  }

  const isTruncated = searchText !== '' && items.length === MAX_RESULT_COUNT;
  return (
    <FlashList
      key={searchText}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.section ? 'heading' : 'row')}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={
        isTruncated ? (
          <AppText variant="caption" color="textSecondary" style={styles.footer}>
            {t('map.moreResults', { limit: MAX_RESULT_COUNT })}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: { padding: spacing.lg, textAlign: 'center' },
});
