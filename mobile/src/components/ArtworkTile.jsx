import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ARTWORK_ASPECT_RATIO, radii, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Badge from './Badge';
import Icon from './Icon';
import MediaImage from './MediaImage';
import PressableScale from './PressableScale';

/** @param {{artwork: import('@meguri/common/schema').Artwork}} props `style` sets the width. */
export default function ArtworkTile({ artwork, style, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const labelParts = [
    artwork.title,
    artwork.adult && t('circleDetail.adult'),
    t('common.imageCount', { count: artwork.imageUrls.length }),
    artwork.videoUrl && t('samples.video'),
  ];

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.tile, style]}
      onPress={onPress}
    >
      <View>
        <MediaImage url={artwork.imageUrls[0]} style={styles.image} />
        {artwork.adult && <Badge tone="danger" label={t('circleDetail.adult')} style={styles.adult} />}
        <View style={styles.contents}>
          {artwork.videoUrl && <Icon name="play" size={12} color="onImage" />}
          <Icon name="image" size={12} color="onImage" />
          <AppText variant="badge" color="onImage">
            {artwork.imageUrls.length}
          </AppText>
        </View>
      </View>
      <AppText variant="code" numberOfLines={2}>
        {artwork.title}
      </AppText>
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: { gap: 6 },
    image: { aspectRatio: ARTWORK_ASPECT_RATIO },
    adult: { position: 'absolute', top: 6, left: 6 },
    contents: {
      position: 'absolute',
      bottom: 6,
      right: 6,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.image,
      backgroundColor: colors.imageBadge,
    },
  });
