import { StyleSheet, View } from 'react-native';
import { FIXED_HEIGHT_MAX_FONT_SCALE, radii, spacing, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` is a key of `TONES`. */
export default function Badge({ label, tone = 'success', icon, numberOfLines = 1, style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText
        variant="badge"
        color={foreground}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={FIXED_HEIGHT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.image,
  },
  label: { flexShrink: 1 },
});
