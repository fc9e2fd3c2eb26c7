import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';

/** The scrolling body of a screen, with the standard margins and a gap between its children. */
export default function ScreenContent({ contentContainerStyle, ...scrollProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});
