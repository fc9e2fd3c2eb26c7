import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

/** Puts a label above a control, and an error or hint below it. `counter` is an element beside that message. */
export default function FieldGroup({ label, hint, error, counter, isFocused = false, style, children }) {
  useAnnouncement(error && label ? `${label}: ${error}` : error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <AppText variant="label" color={isFocused && !error ? 'action' : 'textSecondary'}>
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <View style={styles.footer}>
          <AppText
            role={error ? 'alert' : undefined}
            variant="footnote"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {error || hint}
          </AppText>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
