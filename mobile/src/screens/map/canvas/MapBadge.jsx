import { convertToRectangle } from '@meguri/common/map/bounds';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { BADGE_FONT_SIZE } from '../../../utils/map/badgeBounds';

const BADGE_STYLES = {
  entrance: { icon: 'log-in', background: 'action', foreground: 'onAction' },
  restroom: { icon: 'users', background: 'surface', foreground: 'textSecondary' },
  desk: { icon: 'info', background: 'surface', foreground: 'textSecondary' },
  obstacle: { foreground: 'textSecondary' },
  nextHall: { icon: 'arrow-right', background: 'text', foreground: 'background' },
};

/** Names a landmark, or the hall in which the route continues. */
export default function MapBadge({ badge }) {
  const { colors } = useTheme();
  const { icon, background, foreground } = BADGE_STYLES[badge.kind];
  const { x, y, w, h } = convertToRectangle(badge.bounds);

  return (
    <View
      style={[styles.badge, { left: x, top: y, width: w, height: h, backgroundColor: colors[background] }]}
    >
      {badge.kind === 'nextHall' && (
        <AppText variant="badge" color={foreground} allowFontScaling={false} style={styles.stopNumber}>
          {badge.stopNumber}
        </AppText>
      )}
      {icon && <Icon name={icon} size={BADGE_FONT_SIZE} color={foreground} />}
      {Boolean(badge.text) && (
        <AppText
          variant="badge"
          color={foreground}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.text}
        >
          {badge.text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.full,
  },
  stopNumber: { fontSize: BADGE_FONT_SIZE },
  text: { flexShrink: 1, fontSize: BADGE_FONT_SIZE },
});
