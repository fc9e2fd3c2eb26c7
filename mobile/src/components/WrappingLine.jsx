import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';

/** A line of texts that wraps between them. One joined Japanese text would wrap inside a word. */
export default function WrappingLine({ style, children }) {
  return <View style={[styles.line, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
