import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FieldGroup from '../../../components/FieldGroup';
import IconButton from '../../../components/IconButton';
import Panel from '../../../components/Panel';
import UploadStatus from '../../../components/UploadStatus';
import { MAX_MEGABYTES_BY_PURPOSE, MAX_VIDEO_SECONDS } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { useFormField } from '../../../hooks/useFormField';
import { pickVideo } from '../../../services/media/pickers';
import VideoSample from '../../circles/samples/VideoSample';

export default function ArtworkVideoField({ uploader }) {
  const { t } = useTranslation();
  const { value: videoUrl, error, setValue } = useFormField('videoUrl');
  const hint = t('artworks.videoHint', {
    maxSeconds: MAX_VIDEO_SECONDS,
    maxMegabytes: MAX_MEGABYTES_BY_PURPOSE.video,
  });

  return (
    <FieldGroup label={t('artworks.video')} hint={hint} error={error}>
      {videoUrl && <UploadedVideo url={videoUrl} onRemove={() => setValue(null)} />}
      {!videoUrl && !uploader.hasUploads && (
        <Button
          variant="secondary"
          isCompact
          icon="film"
          label={t('artworks.addVideo')}
          isLoading={uploader.isPicking}
          onPress={() => uploader.pickAndUpload(pickVideo)}
        />
      )}
      <UploadStatus uploader={uploader} />
    </FieldGroup>
  );
}

/** The player is mounted on request, so that opening the editor downloads no video. */
function UploadedVideo({ url, onRemove }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <IconButton
          icon={isPlayerOpen ? 'chevron-up' : 'play'}
          variant="tinted"
          color="action"
          label={t('artworks.playVideo')}
          aria-expanded={isPlayerOpen}
          onPress={() => setIsPlayerOpen(!isPlayerOpen)}
        />
        <AppText variant="bodyStrong" style={styles.label}>
          {t('artworks.videoAdded')}
        </AppText>
        <IconButton icon="trash-2" variant="plain" label={t('artworks.removeVideo')} onPress={onRemove} />
      </View>
      {isPlayerOpen && isFocused && (
        <View style={styles.player}>
          <VideoSample url={url} />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  player: { minHeight: 240 },
});
