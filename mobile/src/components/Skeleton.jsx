import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radii } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

const REPEAT_FOREVER = -1;

/** Pulses the `SkeletonBlock` elements inside it and announces that content is loading. */
export default function Skeleton({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height, aspectRatio, radius = radii.image }) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, aspectRatio, borderRadius: radius, backgroundColor: colors.border }} />
  );
}
