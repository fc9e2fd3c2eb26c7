import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import ProgressBar from '../../components/ProgressBar';
import { FIXED_WIDTH_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useShoppingItems } from '../../hooks/useShoppingItems';
import { calculateTotals, listItemsOfChecks } from '../../utils/shoppingTotals';

export default function ChecksSummary({ eventId, checks }) {
  const { t } = useTranslation();
  const totals = calculateTotals(listItemsOfChecks(useShoppingItems(eventId) ?? [], checks));
  const visitedCount = checks.filter((check) => check.visited).length;
  const footnotes = [t('shopping.plannedTotal', { amount: formatYen(totals.plannedYen) })];
  if (totals.missedYen > 0)
    footnotes.push(t('shopping.missedTotal', { amount: formatYen(totals.missedYen) }));

  return (
    <Panel style={styles.panel}>
      <View style={styles.figures}>
        <Figure label={t('checks.visited')} value={`${visitedCount} / ${checks.length}`} />
        <Figure label={t('shopping.spent')} value={formatYen(totals.spentYen)} />
        <Figure label={t('shopping.remaining')} value={formatYen(totals.remainingYen)} />
      </View>
      <ProgressBar label={t('checks.visited')} progress={visitedCount / checks.length} />
      {totals.plannedYen > 0 && (
        <AppText variant="footnote" color="textSecondary">
          {footnotes.join(' · ')}
        </AppText>
      )}
    </Panel>
  );
}

function Figure({ label, value }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="title" maxFontSizeMultiplier={FIXED_WIDTH_MAX_FONT_SCALE}>
        {value}
      </AppText>
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingVertical: 14 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
