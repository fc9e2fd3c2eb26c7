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
  // Android does not apply `maxFontSizeMultiplier` to `lineHeight`. From Android 14 it also enlarges `lineHeight`
  // less than `fontSize`, which clips a title's descenders. So enlarged text has both values set explicitly.
  const isEnlarged = allowFontScaling && fontScale > 1;
  const scale = Math.min(fontScale, maxFontSizeMultiplier);

  return (
    <Text
      allowFontScaling={allowFontScaling && !isEnlarged}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={isEnlarged ? scaleTextStyle(textStyle, scale) : textStyle}
      {...textProps}
    />
  );
}
