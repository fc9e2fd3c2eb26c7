import { StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** A borderless `TextInput` in the theme's font and colors that fills its row. */
export default function AppTextInput({ style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // A multiline input grows with its text. iOS then scrolls the enclosing view to follow the caret.
      scrollEnabled={false}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ input: { ...typography.input, flex: 1, minWidth: 0, padding: 0 } });
