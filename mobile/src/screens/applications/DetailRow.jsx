import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { spacing } from '../../constants/theme';

/** A label above its value. `children` is a trailing control. */
export default function DetailRow({ label, value, valueVariant = 'bodyStrong', children }) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="footnote" color="textSecondary">
          {label}
        </AppText>
        <AppText variant={valueVariant} selectable>
          {value}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
  text: { flex: 1 },
});
