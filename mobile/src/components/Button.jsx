import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { useStyles, useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

const TEXT_COLOR_BY_VARIANT = {
  primary: 'onAction',
  secondary: 'text',
  ghost: 'action',
  danger: 'onAction',
  onImage: 'actionOnImage',
};

/** While `isLoading`, the button shows a spinner and ignores presses. `leading` replaces the Feather `icon`. */
export default function Button({
  label,
  variant = 'primary',
  icon,
  leading,
  isCompact = false,
  isLoading = false,
  disabled = false,
  maxFontSizeMultiplier,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const textColor = TEXT_COLOR_BY_VARIANT[variant];
  const idleIcon = icon ? <Icon name={icon} size={18} color={textColor} /> : leading;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[textColor]} /> : idleIcon}
      <AppText
        variant="subheading"
        color={textColor}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
    },
    primary: { backgroundColor: colors.action },
    secondary: { backgroundColor: colors.fill, borderWidth: 1, borderColor: colors.border },
    danger: { backgroundColor: colors.danger },
    onImage: { backgroundColor: colors.onImage },
    compact: { minHeight: sizes.touchTarget },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1, textAlign: 'center' },
    compactLabel: { fontSize: 14 },
  });
