import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import EmptyView from '../../../components/EmptyView';
import { spacing } from '../../../constants/theme';
import { useMediaUri } from '../../../hooks/useMediaUri';

/**
 * Android's full screen is a separate activity. It keeps a buffering video running when the user leaves the app,
 * and reports that to neither `AppState` nor the player.
 */
const FULLSCREEN_OPTIONS = { enable: Platform.OS !== 'android' };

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
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') player.pause();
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
        fullscreenOptions={FULLSCREEN_OPTIONS}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginBottom: spacing.md },
  video: { width: '100%', height: '100%' },
});
