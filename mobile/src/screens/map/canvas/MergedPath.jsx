import { Path } from 'react-native-svg';

/** One path for any number of shapes, including none. */
export default function MergedPath({ d, ...pathProps }) {
  return d === '' ? null : <Path d={d} strokeLinejoin="round" {...pathProps} />;
}

/** Filled rectangles with rounded corners, which a stroke in the same color supplies. */
export function RoundedPath({ d, color }) {
  return <MergedPath d={d} fill={color} stroke={color} strokeWidth={4} />;
}
