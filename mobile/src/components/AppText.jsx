import { Text } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** Text in a `typography` variant. `color` names a palette token. */
export default function AppText({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
