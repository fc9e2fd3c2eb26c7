import { formatYen } from '@meguri/common/yen';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import EmptyView from '../../../components/EmptyView';
import WrappingLine from '../../../components/WrappingLine';
import { spacing } from '../../../constants/theme';
import { useItemEditor } from '../../../hooks/useItemEditor';
import { useShoppingItems } from '../../../hooks/useShoppingItems';
import { listShoppingRows } from '../../../utils/shoppingRows';
import CircleShoppingCard from './CircleShoppingCard';

/** The shopping items of `dayChecks`, by day and in route order. */
export default function ShoppingOverview({ catalog, dayChecks, showsDay, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useShoppingItems(catalog.event.id);
  const { itemSheet, openEditor } = useItemEditor(catalog.event.id);
  const rows = useMemo(
    () => listShoppingRows(dayChecks, items ?? []).filter((row) => !row.isHeading || (showsDay && row.day)),
    [dayChecks, items, showsDay],
  );

  function renderRow({ item: row }) {
    if (row.isHeading) return <DayTotals day={row.day} totals={row.totals} />;
    return <CircleShoppingCard catalog={catalog} check={row} onEditItem={openEditor} />;
  }

  return (
    <>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (row.isHeading ? `day ${row.day}` : String(row.participationId))}
        getItemType={(row) => (row.isHeading ? 'heading' : 'circle')}
        // By default the list scrolls past the rows that a change of day inserts above its first row.
        maintainVisibleContentPosition={{ disabled: true }}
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
      {itemSheet}
    </>
  );
}

function DayTotals({ day, totals }) {
  const { t } = useTranslation();
  const totalTexts = [
    t('shopping.plannedTotal', { amount: formatYen(totals.plannedYen) }),
    t('shopping.spentTotal', { amount: formatYen(totals.spentYen) }),
    t('shopping.remainingTotal', { amount: formatYen(totals.remainingYen) }),
  ];
  return (
    <View testID="day-totals" style={styles.heading}>
      <AppText role="heading" variant="subheading">
        {t('common.dayNumber', { day })}
      </AppText>
      <WrappingLine style={styles.totals}>
        {totalTexts.map((text) => (
          <AppText key={text} variant="footnote" color="textSecondary">
            {text}
          </AppText>
        ))}
      </WrappingLine>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  totals: { columnGap: spacing.md },
});
