import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';

/**
 * The root of a screen: keeps its children below the status bar and above the keyboard.
 * Android draws edge to edge and does not resize for the keyboard, so both platforms use padding.
 */
export default function Screen({ children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // The keyboard may cover the padding that keeps a `ScreenFooter` above the home indicator.
  const keyboardOffset = Math.min(spacing.md - insets.bottom, 0);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.screen}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
