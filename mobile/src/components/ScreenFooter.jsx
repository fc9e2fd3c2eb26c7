import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';

/** The fixed area for a screen's primary action. With `isRow`, give each child a `flex`. */
export default function ScreenFooter({ isRow = false, children }) {
  const styles = useStyles(createStyles);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <View style={[styles.footer, isRow && styles.row, { paddingBottom }]}>{children}</View>;
}

const createStyles = (colors) =>
  StyleSheet.create({
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    row: { flexDirection: 'row' },
  });
