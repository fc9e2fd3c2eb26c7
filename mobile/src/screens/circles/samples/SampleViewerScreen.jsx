import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SegmentedControl from '../../../components/SegmentedControl';
import SystemBars from '../../../components/SystemBars';
import { spacing } from '../../../constants/theme';
import { DarkThemeProvider } from '../../../context/ThemeContext';
import ImageGallery from './ImageGallery';
import ReportArtworkButton from './ReportArtworkButton';
import VideoSample from './VideoSample';

export default function SampleViewerScreen({ route }) {
  const { t } = useTranslation();
  const { title, description, imageUrls, videoUrl, artworkId, circleId } = route.params;
  const isFocused = useIsFocused();
  const [mediaKind, setMediaKind] = useState('images');
  // The video must not keep playing behind the report form.
  const isVideoShown = isFocused && mediaKind === 'video';
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const mediaKinds = [
    { value: 'images', label: t('samples.images') },
    { value: 'video', label: t('samples.video') },
  ];

  return (
    <DarkThemeProvider>
      {isFocused && <SystemBars />}
      <Screen>
        <ScreenHeader title={title}>
          {artworkId && <ReportArtworkButton artworkId={artworkId} circleId={circleId} title={title} />}
        </ScreenHeader>
        {isVideoShown ? <VideoSample url={videoUrl} /> : <ImageGallery imageUrls={imageUrls} />}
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
      </Screen>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg },
  description: { maxHeight: 76 },
});
