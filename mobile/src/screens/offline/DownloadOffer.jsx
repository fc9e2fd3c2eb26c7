import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Panel from '../../components/Panel';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useOfflineSize } from '../../hooks/useOfflineCopy';
import { formatByteCount } from '../../utils/byteCount';

/** What an offline copy contains and how large it is, before anything is downloaded. */
export default function DownloadOffer({ eventId, startError, onStart }) {
  const { t } = useTranslation();
  const { data: size, error, refetch } = useOfflineSize(eventId);
  const lacksStorage = size?.missingByteCount > 0;

  return (
    <>
      <AppText color="textSecondary">{t('offlineCopy.explanation')}</AppText>
      {size && (
        <Panel style={styles.contents}>
          <ContentLine
            icon="grid"
            label={t('offlineCopy.cuts')}
            imageCount={size.cutThumbnailCount}
            byteCount={size.cutThumbnailBytes}
          />
          <ContentLine
            icon="star"
            label={t('offlineCopy.products')}
            imageCount={size.checkedImageCount}
            byteCount={size.checkedImageBytes}
          />
        </Panel>
      )}
      {!size && !error && (
        <Skeleton>
          <SkeletonBlock width="100%" height={120} />
        </Skeleton>
      )}
      <ErrorNotice error={error} onRetry={refetch} />
      <ErrorNotice error={startError} />
      {lacksStorage && (
        <Notice
          tone="danger"
          icon="hard-drive"
          message={t('offlineCopy.lacksStorage', { size: formatByteCount(size.missingByteCount) })}
        />
      )}
      <Button
        icon="download"
        label={
          size?.byteCount > 0
            ? t('offlineCopy.downloadSize', { size: formatByteCount(size.byteCount) })
            : t('offlineCopy.download')
        }
        disabled={!size || lacksStorage}
        onPress={onStart}
      />
    </>
  );
}

function ContentLine({ icon, label, imageCount, byteCount }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} color="action" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('common.imageCount', { count: imageCount })}
        </AppText>
      </View>
      <AppText variant="code">{formatByteCount(byteCount)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  contents: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
