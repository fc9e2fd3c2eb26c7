import { formatYen } from '@meguri/common/yen';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import EmptyView from '../../../components/EmptyView';
import { spacing } from '../../../constants/theme';
import { useShoppingItems } from '../../../hooks/useShoppingItems';
import { listShoppingRows } from '../../../utils/checkRows';
import CircleShoppingCard from './CircleShoppingCard';

/** The shopping items of `dayChecks`, by day and in route order. */
export default function ShoppingOverview({ catalog, dayChecks, showsDay, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useShoppingItems(catalog.event.id);
  const rows = useMemo(
    () => listShoppingRows(dayChecks, items ?? []).filter((row) => !row.isHeading || (showsDay && row.day)),
    [dayChecks, items, showsDay],
  );

  function renderRow({ item: row }) {
    if (row.isHeading) return <DayTotals day={row.day} totals={row.totals} />;
    return <CircleShoppingCard catalog={catalog} check={row} />;
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (row.isHeading ? `day ${row.day}` : String(row.participationId))}
      getItemType={(row) => (row.isHeading ? 'heading' : 'circle')}
      // A row's item sheet is a descendant of this list, which would otherwise consume the first tap on it.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyView
          icon="shopping-bag"
          title={t('shopping.emptyTitle')}
          message={t('shopping.emptyMessage')}
          actionLabel={t('map.browseCircles')}
          onAction={() => navigation.navigate('Circles')}
        />
      }
    />
  );
}

function DayTotals({ day, totals }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="subheading">
        {t('common.dayNumber', { day })}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {t('shopping.dayTotals', {
          planned: formatYen(totals.plannedYen),
          spent: formatYen(totals.spentYen),
          remaining: formatYen(totals.remainingYen),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
