import Svg, { Polygon } from 'react-native-svg';

const STAR_POINTS = '12,2.3 15,8.4 21.8,9.4 16.9,14.2 18,20.9 12,17.7 6,20.9 7.1,14.2 2.2,9.4 9,8.4';

/** The check star. Feather has no filled star. */
export default function StarIcon({ size = 24, color, isFilled = false }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={STAR_POINTS}
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
