import { LABEL_COLORS } from '@meguri/common/colors';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** In a shorter window the form needs the full height. */
const MIN_WINDOW_HEIGHT = 760;
const TABLE_SIZE = 20;
const COLUMN_OFFSETS = [-6, 16, 74, 96, 154, 176, 234, 256, 314, 336];
const ROW_OFFSETS = [24, 46, 68];
const CHECKED_TABLES = [
  { x: 74, y: 46, stopX: 55, color: LABEL_COLORS.blue },
  { x: 154, y: 24, stopX: 135, color: LABEL_COLORS.yellow },
  { x: 234, y: 68, stopX: 215, color: LABEL_COLORS.red },
  { x: 314, y: 46, stopX: 295, color: LABEL_COLORS.purple },
];
const ROUTE_PATH = 'M55 120V20q0-8 8-8h64q8 0 8 8v72q0 8 8 8h64q8 0 8-8V20q0-8 8-8h64q8 0 8 8v36';

/** A decorative floor plan with a route through four checked tables. */
export default function RouteIllustration() {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();

  if (height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.tint }]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 112">
        {COLUMN_OFFSETS.flatMap((x) =>
          ROW_OFFSETS.map((y) => (
            <Table key={`${x},${y}`} x={x} y={y} fill={colors.background} opacity={0.8} />
          )),
        )}
        <Path d={ROUTE_PATH} fill="none" stroke={colors.brand} strokeWidth={4} />
        {CHECKED_TABLES.map(({ x, y, stopX, color }) => (
          <G key={color}>
            <Table x={x} y={y} fill={color} />
            <Circle
              cx={stopX}
              cy={y + TABLE_SIZE / 2}
              r={7}
              fill={colors.action}
              stroke={colors.background}
              strokeWidth={3}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

function Table(rectProps) {
  return <Rect width={TABLE_SIZE} height={TABLE_SIZE} rx={4} {...rectProps} />;
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 350 / 112, borderRadius: radii.card, overflow: 'hidden' },
});
