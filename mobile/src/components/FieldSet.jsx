import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** The column of a form's fields. While `disabled` it ignores touches, because a pending save would omit that input. */
export default function FieldSet({ disabled, children }) {
  return (
    <View collapsable={false} style={[styles.fields, disabled && styles.disabled]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg }, disabled: { pointerEvents: 'none' } });
