import { useEffect } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Slides in vertically from `initialOffset` on mount. Reanimated skips this under Reduce Motion. */
export default function SlideIn({ initialOffset, style, ...viewProps }) {
  const offset = useSharedValue(initialOffset);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
