import { StyleSheet, View } from 'react-native';
import { FIXED_HEIGHT_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** A pill inside a full-height touch target. For a toggle, pass `role="switch"` and `aria-checked`. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  isFloating,
  maxFontSizeMultiplier = FIXED_HEIGHT_MAX_FONT_SCALE,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onAction' : 'text';

  return (
    <PressableScale aria-label={label} style={[styles.target, style]} {...pressableProps}>
      <View style={[styles.pill, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // `borderRadius` gives the Android view a background drawable. Without one, a tap also reaches the map below.
    target: {
      minHeight: sizes.touchTarget,
      maxWidth: 220,
      justifyContent: 'center',
      borderRadius: radii.full,
    },
    pill: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.full,
      backgroundColor: colors.fill,
    },
    floating: { backgroundColor: colors.surface, ...shadows.control },
    selected: { backgroundColor: colors.action },
    label: { flexShrink: 1 },
  });
