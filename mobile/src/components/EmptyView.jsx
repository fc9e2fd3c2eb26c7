import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing, TONES } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/**
 * Fills the available area with an icon, a title, one sentence and one action, and scrolls if they overflow it.
 * Inside a list or another scroll view it has its content's height, so only the outer view scrolls.
 */
export default function EmptyView({ icon, tone = 'success', title, message, actionLabel, onAction }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const isCompact = useIsShortWindow();
  const padding = isCompact ? spacing.lg : spacing.xl;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, padding);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { padding, paddingBottom }]}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
  compactDisc: { width: 64, height: 64, marginBottom: 0 },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
  action: { minWidth: 160, marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
