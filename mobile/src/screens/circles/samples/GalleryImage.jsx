import { getThumbnailUrl } from '@meguri/common/media';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import Notice from '../../../components/Notice';
import Spinner from '../../../components/Spinner';
import { radii, spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useImageRetry } from '../../../hooks/useImageRetry';
import { useMediaUri } from '../../../hooks/useMediaUri';

/**
 * expo-image decodes to the layout size of its view, so a view this many times larger keeps text sharp when zoomed.
 * `allowDownscaling={false}` has no bound: Android crashes on drawing a bitmap of more than 26 megapixels.
 */
const OVERSAMPLING_FACTOR = 2;

/** Returns the style of an oversampled view that appears at `viewportSize`, centered on a page of `pageSize`. */
function getOversampledStyle(viewportSize, pageSize) {
  const width = viewportSize.width * OVERSAMPLING_FACTOR;
  const height = viewportSize.height * OVERSAMPLING_FACTOR;
  return {
    position: 'absolute',
    left: (pageSize.width - width) / 2,
    top: (pageSize.height - height) / 2,
    width,
    height,
    transform: [{ scale: 1 / OVERSAMPLING_FACTOR }],
  };
}

/** One full-size page. Its thumbnail, usually cached already, shows while it loads. */
export default function GalleryImage({ url, label, viewportSize }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const uri = useMediaUri(url);
  const thumbnailUri = useMediaUri(getThumbnailUrl(url));
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { retryCount, handleError } = useImageRetry(uri);
  const { width, height } = aspectRatio ? fitContainer(aspectRatio, viewportSize) : viewportSize;

  function handleLoad({ source }) {
    setAspectRatio(source.width / source.height);
    setHasFailed(false);
  }

  function handleLoadError() {
    setHasFailed(true);
    handleError();
  }

  return (
    <View style={[styles.page, { width, height }]}>
      {Boolean(aspectRatio) && (
        <View testID="page-background" style={[styles.background, { backgroundColor: colors.onImage }]} />
      )}
      <View style={getOversampledStyle(viewportSize, { width, height })}>
        <Image
          key={retryCount}
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          placeholder={{ uri: thumbnailUri }}
          contentFit="contain"
          placeholderContentFit="contain"
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
          onLoad={handleLoad}
          onError={handleLoadError}
        />
      </View>
      {hasFailed && <Notice icon="wifi-off" message={t('samples.imageFailed')} />}
      {!hasFailed && !aspectRatio && (
        <Spinner size="large" style={[styles.spinner, { backgroundColor: colors.imageBadge }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', padding: spacing.lg },
  // Transparent line art would be invisible on the dark screen. The inset keeps rounding from exposing a white edge.
  background: { position: 'absolute', inset: 1 },
  // The disc separates the spinner from the thumbnail behind it.
  spinner: { alignSelf: 'center', padding: spacing.md, borderRadius: radii.full },
});
