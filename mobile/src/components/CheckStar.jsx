import { LABEL_COLORS } from '@meguri/common/colors';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { sizes } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useCheckToggle } from '../hooks/useCheckToggle';
import PressableScale from './PressableScale';
import StarIcon from './StarIcon';

/** Checks or unchecks a catalog entry. It subscribes to that one check, so its row does not re-render. */
export default function CheckStar({ eventId, entry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { check, toggleCheck } = useCheckToggle(eventId, entry.participationId);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    scale.set(
      withSequence(withTiming(1.35, { duration: 90 }), withSpring(1, { duration: 300, dampingRatio: 0.4 })),
    );
    toggleCheck();
  }

  return (
    <PressableScale
      role="checkbox"
      aria-checked={Boolean(check)}
      aria-label={t('circles.checkCircle', { name: entry.name })}
      accessibilityHint={check ? t(`colors.${check.colorLabel}`) : undefined}
      style={styles.target}
      onPress={handlePress}
    >
      <Animated.View style={animatedStyle}>
        <StarIcon
          isFilled={Boolean(check)}
          color={check ? LABEL_COLORS[check.colorLabel] : colors.textSecondary}
        />
      </Animated.View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
