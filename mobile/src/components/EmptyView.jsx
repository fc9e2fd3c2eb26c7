import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** Fills the available area with an icon, a title, one sentence and one action. */
export default function EmptyView({ icon, tone = 'success', title, message, actionLabel, onAction }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const isCompact = useIsShortWindow();

  return (
    <View style={[styles.view, isCompact && styles.compactView]}>
      <View style={[styles.disc, isCompact && styles.compactDisc, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={isCompact ? 26 : 36} color={foreground} />
      </View>
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'} style={styles.text}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {onAction && <Button label={actionLabel} style={styles.action} onPress={() => onAction()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  compactView: { padding: spacing.lg },
  compactDisc: { width: 64, height: 64, marginBottom: 0 },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 160, marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
