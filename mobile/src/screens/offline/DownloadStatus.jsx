import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Panel from '../../components/Panel';
import ProgressBar from '../../components/ProgressBar';
import WrappingLine from '../../components/WrappingLine';
import { spacing } from '../../constants/theme';

/** @param {{copy: ReturnType<import('../../hooks/useOfflineCopy').useOfflineCopy>, fraction: number}} props */
export default function DownloadStatus({ copy, fraction, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, progress, error, isPausing, startDownload, pauseDownload } = copy;
  const canResume = status === 'paused' || Boolean(error);

  function openSavedEvents() {
    onClose();
    navigation.navigate('SavedEvents');
  }

  return (
    <>
      <AppText color="textSecondary">{t(`offlineCopy.messages.${canResume ? 'paused' : status}`)}</AppText>
      {status === 'pending' && (progress || !error) && (
        <Panel style={styles.group}>
          <WrappingLine style={styles.counts}>
            <AppText variant="title">{`${Math.floor(fraction * 100)}%`}</AppText>
            <AppText variant="caption" color="textSecondary">
              {progress ? t('offlineCopy.progress', { ...progress }) : t('offlineCopy.preparing')}
            </AppText>
          </WrappingLine>
          <ProgressBar label={t('offlineCopy.titles.pending')} progress={fraction} />
        </Panel>
      )}
      <ErrorNotice error={error} />
      <View style={styles.group}>
        {canResume && <Button icon="download" label={t('offlineCopy.resume')} onPress={startDownload} />}
        {status === 'complete' && <Button icon="check" label={t('common.done')} onPress={onClose} />}
        {status === 'pending' ? (
          <Button
            variant="secondary"
            label={t('offlineCopy.cancel')}
            isLoading={isPausing}
            onPress={pauseDownload}
          />
        ) : (
          <Button variant="secondary" label={t('offlineCopy.manage')} onPress={openSavedEvents} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  counts: { justifyContent: 'space-between' },
});
