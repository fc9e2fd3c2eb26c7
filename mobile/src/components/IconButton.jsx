import { StyleSheet } from 'react-native';
import { radii, shadows, sizes } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** A round button. `variant` is `filled`, `floating` (over the map or an image), `tinted` or `plain`. */
export default function IconButton({
  icon,
  label,
  variant = 'filled',
  color,
  disabled,
  style,
  ...pressableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <Icon name={icon} color={color} />
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
    },
    filled: { backgroundColor: colors.fill },
    floating: { backgroundColor: colors.surface, ...shadows.control },
    tinted: { backgroundColor: colors.tint },
    disabled: { opacity: 0.35 },
  });
