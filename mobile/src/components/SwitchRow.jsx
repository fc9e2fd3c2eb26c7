import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radii } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import Icon from './Icon';
import ListRow from './ListRow';

const THUMB_OFFSET_WHEN_ON = 20;
const THUMB_SCALE_WHEN_OFF = 0.75;
const TIMING = { duration: 160 };

/** A `ListRow` that toggles `value`. The whole row is the control. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

function SwitchIndicator({ isOn }) {
  const styles = useStyles(createStyles);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET_WHEN_ON : 0, TIMING) },
      { scale: withTiming(isOn ? 1 : THUMB_SCALE_WHEN_OFF, TIMING) },
    ],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, animatedStyle]}>
        {isOn && <Icon name="check" size={14} color="action" />}
      </Animated.View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      width: 52,
      padding: 3,
      borderWidth: 2,
      borderRadius: radii.full,
      borderColor: colors.mapSpaceEdge,
      backgroundColor: colors.background,
    },
    trackOn: { borderColor: colors.action, backgroundColor: colors.action },
    thumb: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.textSecondary,
    },
    thumbOn: { backgroundColor: colors.onAction },
  });
