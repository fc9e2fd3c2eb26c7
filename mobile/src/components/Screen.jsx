import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';

/**
 * The root of a screen: keeps its children below the status bar and above the keyboard.
 * Android draws edge to edge and does not resize for the keyboard, so both platforms use padding.
 */
export default function Screen({ children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
