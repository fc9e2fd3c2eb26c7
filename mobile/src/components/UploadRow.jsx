import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import { DataError } from '../utils/dataError';
import AppText from './AppText';
import ErrorNotice from './ErrorNotice';
import Icon from './Icon';
import IconButton from './IconButton';
import Panel from './Panel';
import ProgressBar from './ProgressBar';

const UNPROCESSABLE_CONTENT = 422;

/** A file that the app or the server refused would be refused again. */
function isRetryable(error) {
  if (error instanceof DataError) return false;
  return error.status !== UNPROCESSABLE_CONTENT || error.code === 'upload_interrupted';
}

/** @param {{upload: import('../hooks/useUploads').Upload}} props */
export default function UploadRow({ upload: { file, progress, error }, onRetry, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isVideo = file.mimeType.startsWith('video/');

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <View aria-hidden style={styles.preview}>
          <Icon name={isVideo ? 'film' : 'image'} color="action" />
          {!isVideo && <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />}
        </View>
        <View style={styles.status}>
          <AppText variant="label">
            {error ? t('uploads.failed') : t('uploads.progress', { percentage: Math.round(progress * 100) })}
          </AppText>
          {!error && <ProgressBar progress={progress} label={t('uploads.uploading')} />}
        </View>
        <IconButton
          icon="x"
          variant="plain"
          label={t(error ? 'uploads.remove' : 'uploads.cancel')}
          onPress={onRemove}
        />
      </View>
      {error && <ErrorNotice error={error} onRetry={isRetryable(error) ? onRetry : undefined} />}
    </Panel>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { gap: spacing.sm, padding: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    preview: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.image,
      backgroundColor: colors.tint,
      overflow: 'hidden',
    },
    status: { flex: 1, gap: 6 },
  });
