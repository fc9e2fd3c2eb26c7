import { Text } from 'react-native-svg';
import { typography } from '../../../constants/theme';

/** From the center of a digit or capital down to the baseline. */
const BASELINE_OFFSET_EM = 0.35;
const ASCII_PATTERN = /^[ -~]*$/;

/** Draws a `Label` in the typeface of a `typography` variant. */
export default function SvgLabel({ label, variant, fill, testID }) {
  const { text, x, y, fontSize } = label;
  const { fontFamily, fontWeight } = typography[variant];

  // From weight 550, react-native-svg on Android asks for a bold variant of the family and gets the system font.
  // Only Japanese text, which uses the system font anyway, needs the weight.
  return (
    <Text
      testID={testID}
      x={x}
      y={y + fontSize * BASELINE_OFFSET_EM}
      fill={fill}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fontWeight={ASCII_PATTERN.test(text) ? 'normal' : fontWeight}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
