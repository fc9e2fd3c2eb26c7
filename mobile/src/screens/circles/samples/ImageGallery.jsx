import { memo, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { spacing } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import GalleryImage from './GalleryImage';

// Each render of `Gallery` resets its zoom and cancels a page turn, so its props must keep their identity.
const MemoizedGallery = memo(Gallery);

/** Pages through images by swipe or by button. Pinch and double tap zoom. Another list needs another `key`. */
export default function ImageGallery({ initialImageUrls, imageLabel }) {
  const { t } = useTranslation();
  const [imageUrls] = useState(initialImageUrls);
  const galleryRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewportSize, setViewportSize] = useState(null);
  const pageText = t('samples.page', { number: pageIndex + 1, total: imageUrls.length });
  useAnnouncement(imageUrls.length > 1 && pageText);
  const renderImage = useCallback(
    (url) => <GalleryImage url={url} label={imageLabel} viewportSize={viewportSize} />,
    [imageLabel, viewportSize],
  );

  return (
    <>
      <View
        testID="gallery"
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
      >
        {viewportSize && (
          <MemoizedGallery
            ref={galleryRef}
            data={imageUrls}
            renderItem={renderImage}
            windowSize={3}
            gap={spacing.lg}
            onIndexChange={setPageIndex}
          />
        )}
      </View>
      {imageUrls.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('samples.previous')}
            disabled={pageIndex === 0}
            onPress={() => galleryRef.current.setIndex(pageIndex - 1)}
          />
          <AppText variant="label">{pageText}</AppText>
          <IconButton
            icon="chevron-right"
            label={t('samples.next')}
            disabled={pageIndex === imageUrls.length - 1}
            onPress={() => galleryRef.current.setIndex(pageIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginBottom: spacing.md },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
