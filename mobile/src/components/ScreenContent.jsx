import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import KeyboardAwareScrollView from './KeyboardAwareScrollView';

/** The scrolling body of a screen, with the standard margins and a gap between its children. */
export default function ScreenContent({ contentContainerStyle, ...scrollProps }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.lg, spacing.xxl);
  return (
    <KeyboardAwareScrollView
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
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
  },
});
