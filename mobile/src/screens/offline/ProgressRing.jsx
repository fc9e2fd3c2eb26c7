import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sizes } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const STROKE_WIDTH = 3;
const CENTER = sizes.touchTarget / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Draws `fraction` of a ring over an `IconButton`, clockwise from the top. `color` names a palette token. */
export default function ProgressRing({ fraction, color }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={sizes.touchTarget} height={sizes.touchTarget}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
});
