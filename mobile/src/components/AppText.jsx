import { StyleSheet, Text, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, typography } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

function scaleTextStyle(style, scale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

/** Text in a `typography` variant. `color` names a palette token. */
export default function AppText({
  variant = 'body',
  color = 'text',
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const textStyle = [typography[variant], { color: colors[color] }, style];
  // Android applies `maxFontSizeMultiplier` to `fontSize` but not to `lineHeight`, so both are set at the limit.
  const exceedsMaxScale = allowFontScaling && fontScale > maxFontSizeMultiplier;

  return (
    <Text
      allowFontScaling={allowFontScaling && !exceedsMaxScale}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={exceedsMaxScale ? scaleTextStyle(textStyle, maxFontSizeMultiplier) : textStyle}
      {...textProps}
    />
  );
}
