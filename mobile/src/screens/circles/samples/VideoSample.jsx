import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import EmptyView from '../../../components/EmptyView';
import { spacing } from '../../../constants/theme';
import { useMediaUri } from '../../../hooks/useMediaUri';

/** Plays a video sample with the system's controls. `useVideoPlayer` releases the player on unmount. */
export default function VideoSample({ url }) {
  const { t } = useTranslation();
  const uri = useMediaUri(url);
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    player.play();
  }, [player]);

  useEffect(() => {
    // On Android, expo-video pauses only a playing video, so a buffering one would start in the background.
    // `playing` is checked because Android also reports `background` on entering full screen.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && !player.playing) player.pause();
    });
    return () => subscription.remove();
  }, [player]);

  if (status === 'error') {
    return (
      <EmptyView
        icon="video-off"
        tone="neutral"
        title={t('common.loadFailed')}
        message={t('samples.videoFailed')}
        actionLabel={t('common.retry')}
        onAction={() => player.replaceAsync(uri)}
      />
    );
  }
  return (
    <View style={styles.viewport}>
      <VideoView
        testID="video-sample"
        player={player}
        contentFit="contain"
        nativeControls
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginBottom: spacing.md },
  video: { width: '100%', height: '100%' },
});
