import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, sizes, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';
import SlideIn from './SlideIn';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

export default function Toast({ message, isError, actionLabel, onAction, edge = 'bottom', onClose }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAtTop = edge === 'top' || Keyboard.isVisible();
  const position = isAtTop ? { top: insets.top + spacing.sm } : { bottom: insets.bottom + BOTTOM_OFFSET };

  function runAction() {
    onClose();
    onAction();
  }

  return (
    <SlideIn role="alert" initialOffset={isAtTop ? -48 : 48} style={[styles.toast, position]}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} size={18} color="background" />
      <AppText variant="caption" color="background" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <PressableScale style={styles.action} onPress={runAction}>
          <AppText variant="subheading" color="tint">
            {actionLabel}
          </AppText>
        </PressableScale>
      )}
    </SlideIn>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.control,
      backgroundColor: colors.text,
      ...shadows.card,
    },
    message: { flex: 1, paddingVertical: spacing.md },
    action: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
