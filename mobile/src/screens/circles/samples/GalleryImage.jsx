import { getThumbnailUrl } from '@meguri/common/media';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import Notice from '../../../components/Notice';
import { spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useMediaUri } from '../../../hooks/useMediaUri';

/** One full-size page. Its thumbnail, usually cached already, shows while it loads. */
export default function GalleryImage({ url, viewportSize }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const uri = useMediaUri(url);
  const thumbnailUri = useMediaUri(getThumbnailUrl(url));
  const [aspectRatio, setAspectRatio] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { width, height } = aspectRatio ? fitContainer(aspectRatio, viewportSize) : viewportSize;

  return (
    <View style={[styles.page, { width, height }]}>
      <Image
        accessibilityLabel={t('circleDetail.sample')}
        source={{ uri }}
        placeholder={{ uri: thumbnailUri }}
        contentFit="contain"
        placeholderContentFit="contain"
        // Downscaling to the view's size would blur small text when zoomed.
        allowDownscaling={false}
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasFailed(true)}
      />
      {hasFailed && <Notice icon="wifi-off" message={t('samples.imageFailed')} />}
      {!hasFailed && !aspectRatio && <ActivityIndicator size="large" color={colors.action} />}
    </View>
  );
}

const styles = StyleSheet.create({ page: { justifyContent: 'center', padding: spacing.lg } });
