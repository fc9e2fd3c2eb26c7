import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/theme';
import AppText from './AppText';
import Badge from './Badge';
import Icon from './Icon';
import PressableScale from './PressableScale';

const CHEVRON = <Icon name="chevron-right" size={18} color="textSecondary" />;

/** A pressable row of a menu or settings list. Its container supplies the horizontal padding. */
export default function ListRow({
  icon,
  label,
  description,
  value,
  badge,
  color = 'text',
  trailing = CHEVRON,
  disabled,
  ...pressableProps
}) {
  return (
    <PressableScale disabled={disabled} style={[styles.row, disabled && styles.disabled]} {...pressableProps}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {Boolean(badge) && <Badge label={badge} style={styles.badge} />}
      {trailing}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  badge: { alignSelf: 'center' },
  disabled: { opacity: 0.45 },
});
