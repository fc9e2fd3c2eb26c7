import { Text } from 'react-native';
import { typography } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** Text in a `typography` variant. `color` names a palette token. */
export default function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
