import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import CircleNameHeading from '../../components/CircleNameHeading';
import MediaImage from '../../components/MediaImage';
import { radii, spacing } from '../../constants/theme';

export const ICON_SIZE = 88;

/** @param {{circle: import('@meguri/common/schema').Circle}} props */
export default function CircleIdentity({ circle }) {
  const [initial] = circle.name;
  const fallback = (
    <AppText variant="display" color="action" allowFontScaling={false}>
      {initial}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <MediaImage url={circle.iconUrl} fallback={fallback} style={styles.icon} />
      <View style={styles.text}>
        {circle.genre !== '' && <Badge label={circle.genre} />}
        <CircleNameHeading name={circle.name} />
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {circle.repName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: radii.full },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});
