import { getThumbnailUrl } from '@meguri/common/media';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import { useMediaUri } from '../hooks/useMediaUri';
import Icon from './Icon';

const DEFAULT_FALLBACK = <Icon name="image" color="action" />;

/**
 * A decorative uploaded image, as its thumbnail unless `isFullSize`. A tinted tile with `fallback` shows until
 * the image has loaded, so it also covers a missing `url` and a request that hangs.
 */
export default function MediaImage({ url, isFullSize = false, fallback = DEFAULT_FALLBACK, style }) {
  const styles = useStyles(createStyles);
  const fullSizeUri = useMediaUri(isFullSize ? url : null);
  const thumbnailUri = useMediaUri(url && getThumbnailUrl(url));
  const uri = fullSizeUri ?? thumbnailUri;
  const [loadedUri, setLoadedUri] = useState(undefined);

  return (
    <View aria-hidden style={[styles.tile, style]}>
      {loadedUri !== uri && fallback}
      {uri && (
        <Image
          source={{ uri }}
          placeholder={fullSizeUri && { uri: thumbnailUri }}
          placeholderContentFit="cover"
          recyclingKey={uri}
          // The default policy decodes a thumbnail again each time its row scrolls into view.
          cachePolicy={isFullSize ? 'disk' : 'memory-disk'}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUri(uri)}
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
  });
