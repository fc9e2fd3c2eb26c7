import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../context/ThemeContext';

const LEG_STYLES = {
  current: { color: 'brand', width: 6, opacity: 1 },
  next: { color: 'textSecondary', width: 3, opacity: 0.75 },
  later: { color: 'textSecondary', width: 2.5, opacity: 0.38 },
  distant: { color: 'textSecondary', width: 2, opacity: 0.16 },
};
const OVERVIEW_WIDTH_RATIO = 0.6;

export default function RouteLegs({ scene }) {
  const { colors } = useTheme();
  const { level, legLayers, routeStart } = scene;
  const widthRatio = level === 'overview' ? OVERVIEW_WIDTH_RATIO : 1;

  return (
    <>
      {legLayers.map(({ key, path, tier, isDashed }) => {
        const { color, width, opacity } = LEG_STYLES[tier];
        const strokeWidth = width * widthRatio;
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
      })}
      {routeStart && (
        <Circle
          cx={routeStart.x}
          cy={routeStart.y}
          r={8 * widthRatio}
          fill={colors.brand}
          stroke={colors.onImage}
          strokeWidth={2.5 * widthRatio}
        />
      )}
    </>
  );
}
