import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { spacing } from '../../constants/theme';

/** A line of a receipt, which a screen reader reads as one item. `value` wraps below `label` if it does not fit. */
export default function SummaryRow({ label, value, valueVariant = 'label', labelProps, style }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.row, style]}>
      <AppText variant="caption" color="textSecondary" {...labelProps}>
        {label}
      </AppText>
      <AppText variant={valueVariant} selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  value: { flexGrow: 1, textAlign: 'right' },
});
