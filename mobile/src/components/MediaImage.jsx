import { getThumbnailUrl } from '@meguri/common/media';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIMMED_OPACITY, radii } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import { useImageRetry } from '../hooks/useImageRetry';
import { useMediaUri } from '../hooks/useMediaUri';
import Icon from './Icon';

/**
 * A decorative uploaded image, as its thumbnail unless `isFullSize`. A tinted tile with `fallback` shows until
 * the image has loaded, so it also covers a missing `url` and a request that hangs.
 * `isDimmed` fades the image only, so that text in `fallback` keeps its contrast.
 */
export default function MediaImage({
  url,
  isFullSize = false,
  isDimmed = false,
  fallback = <Icon name="image" color={isDimmed ? 'textSecondary' : 'action'} />,
  style,
}) {
  const styles = useStyles(createStyles);
  const fullSizeUri = useMediaUri(isFullSize ? url : null);
  const thumbnailUri = useMediaUri(url && getThumbnailUrl(url));
  const uri = fullSizeUri ?? thumbnailUri;
  const [loadedUri, setLoadedUri] = useState(undefined);
  const { retryCount, handleError } = useImageRetry(uri);

  return (
    <View aria-hidden style={[styles.tile, isDimmed && styles.dimmedTile, style]}>
      {loadedUri !== uri && fallback}
      {uri && (
        <Image
          key={retryCount}
          source={{ uri }}
          placeholder={fullSizeUri && { uri: thumbnailUri }}
          placeholderContentFit="cover"
          recyclingKey={uri}
          // The default policy decodes a thumbnail again each time its row scrolls into view.
          cachePolicy={isFullSize ? 'disk' : 'memory-disk'}
          style={[StyleSheet.absoluteFill, isDimmed && styles.dimmedImage]}
          onLoad={() => setLoadedUri(uri)}
          onError={handleError}
        />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.image,
      backgroundColor: colors.tint,
      overflow: 'hidden',
    },
    dimmedTile: { backgroundColor: colors.border },
    dimmedImage: { opacity: DIMMED_OPACITY },
  });
