import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import MediaImage from '../../../components/MediaImage';
import { radii, spacing } from '../../../constants/theme';

/**
 * Shows a circle's icon with its profile text and links, or else its name. Links are selectable text and never open.
 * @param {{circle: Pick<import('@meguri/common/schema').CircleDetail, 'name' | 'bio' | 'links' | 'iconUrl'>}} props
 */
export default function ProfileSection({ circle: { name, bio, links, iconUrl } }) {
  const hasText = bio !== '' || links.length > 0;

  if (!hasText && !iconUrl) return null;
  return (
    <View style={styles.profile}>
      {iconUrl && <MediaImage url={iconUrl} style={styles.icon} />}
      <View style={styles.text}>
        {!hasText && <AppText variant="bodyStrong">{name}</AppText>}
        {bio !== '' && <AppText selectable>{bio}</AppText>}
        {links.map((link, index) => (
          <View key={index} style={styles.link}>
            <Icon name="link" size={14} color="textSecondary" />
            <AppText selectable variant="caption" color="textSecondary" style={styles.text}>
              {link}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', gap: spacing.md },
  icon: { width: 40, height: 40, borderRadius: radii.full },
  text: { flex: 1, minWidth: 0, justifyContent: 'center', gap: 6 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
