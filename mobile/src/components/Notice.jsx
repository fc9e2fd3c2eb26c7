import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

const ANNOUNCED_TONES = ['warning', 'danger'];
const TEXT_PADDING = 10;

/** An inline message with an optional action. `tone` is a key of `TONES`. */
export default function Notice({ message, tone = 'neutral', icon = 'info', actionLabel, onAction, style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(ANNOUNCED_TONES.includes(tone) && message);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={16} color={foreground} />
      <View style={styles.content}>
        <AppText variant="caption" color={tone === 'neutral' ? 'text' : foreground} style={styles.message}>
          {message}
        </AppText>
        {onAction && (
          <PressableScale style={styles.action} onPress={() => onAction()}>
            <AppText variant="code" color={tone === 'neutral' ? 'action' : foreground}>
              {actionLabel}
            </AppText>
          </PressableScale>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: TEXT_PADDING,
  },
  // An action that would leave the message less than its basis wraps below it.
  // With `flexShrink` too, Yoga would replace the basis of this only flexible child with 0, and nothing would wrap.
  message: { flexGrow: 1, flexBasis: '70%' },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -TEXT_PADDING,
  },
});
