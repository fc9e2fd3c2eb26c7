import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import { spacing } from '../../../constants/theme';
import ImageGallery from './ImageGallery';
import ReportArtworkButton from './ReportArtworkButton';
import VideoSample from './VideoSample';

/** @param {{sample: import('./useSample').Sample}} props */
export default function SampleView({ sample: { title, imageUrls, artwork, isCut } }) {
  const { t } = useTranslation();
  const { description, videoUrl } = artwork ?? {};
  const isFocused = useIsFocused();
  const [mediaKind, setMediaKind] = useState('images');
  // The video must not keep playing behind the report form.
  const isVideoShown = isFocused && mediaKind === 'video' && Boolean(videoUrl);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const mediaKinds = [
    { value: 'images', label: t('samples.images') },
    { value: 'video', label: t('samples.video') },
  ];

  return (
    <>
      <ScreenHeader title={title}>
        {artwork && (
          <ReportArtworkButton artworkId={artwork.id} circleId={artwork.circleId} title={artwork.title} />
        )}
      </ScreenHeader>
      {isVideoShown ? (
        <VideoSample url={videoUrl} />
      ) : (
        <ImageGallery
          key={imageUrls.join()}
          initialImageUrls={imageUrls}
          imageLabel={t(isCut ? 'samples.cut' : 'circleDetail.sample')}
        />
      )}
      <View style={[styles.footer, { paddingBottom }]}>
        {Boolean(description) && (
          <ScrollView style={styles.description}>
            <AppText color="textSecondary">{description}</AppText>
          </ScrollView>
        )}
        {Boolean(videoUrl) && (
          <SegmentedControl
            label={t('circleDetail.sample')}
            options={mediaKinds}
            value={mediaKind}
            onChange={setMediaKind}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg },
  description: { maxHeight: 76 },
});
