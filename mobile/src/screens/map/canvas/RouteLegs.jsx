import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';

const LEG_STYLES = {
  current: { color: 'brand', width: 6, opacity: 1 },
  next: { color: 'textSecondary', width: 3, opacity: 0.7 },
  later: { color: 'textSecondary', width: 2.5, opacity: 0.38 },
  distant: { color: 'textSecondary', width: 2, opacity: 0.16 },
};
const HIGHLIGHT_WIDTH = 16;
const WIDTH_RATIOS = { overview: 0.6, table: 1, space: 1 };

export default function RouteLegs({ legLayers, level }) {
  const { colors } = useTheme();

  return legLayers.map(({ key, path, tier, isDashed }) => {
    const { color, width, opacity } = LEG_STYLES[tier];
    const strokeWidth = width * WIDTH_RATIOS[level];
    return (
      <Path
        key={key}
        testID={`map-leg-${key}`}
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeOpacity={opacity}
        strokeWidth={strokeWidth}
        strokeDasharray={isDashed ? [strokeWidth, strokeWidth * 2] : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  });
}

/** A translucent band under the current leg. */
export function LegHighlight({ path, level }) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.brand}
      strokeOpacity={0.18}
      strokeWidth={HIGHLIGHT_WIDTH * WIDTH_RATIOS[level]}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function RouteStart({ point, level }) {
  const { colors } = useTheme();
  const ratio = WIDTH_RATIOS[level];
  return (
    <Circle
      cx={point.x}
      cy={point.y}
      r={8 * ratio}
      fill={colors.brand}
      stroke={colors.onImage}
      strokeWidth={2.5 * ratio}
    />
  );
}
