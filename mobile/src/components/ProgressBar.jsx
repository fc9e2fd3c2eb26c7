import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';

/** `progress` is a fraction from 0 to 1. */
export default function ProgressBar({ progress, label }) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { height: 6, borderRadius: radii.full, backgroundColor: colors.border, overflow: 'hidden' },
    bar: { height: '100%', borderRadius: radii.full, backgroundColor: colors.brand },
  });
