import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

/** Puts a label above and an error or hint below a control that is not a `TextField`. */
export default function FieldGroup({ label, hint, error, children }) {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(error || hint) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="footnote"
          color={error ? 'danger' : 'textSecondary'}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
