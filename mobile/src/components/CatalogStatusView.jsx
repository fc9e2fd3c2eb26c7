import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import ErrorView from './ErrorView';
import ListSkeleton from './ListSkeleton';
import ProgressBar from './ProgressBar';

/** Replaces an event tab's content until its catalog is open. `progress` is null unless it is downloading. */
export default function CatalogStatusView({ error, progress, onRetry }) {
  const { t } = useTranslation();

  if (error) return <ErrorView error={error} onRetry={onRetry} />;
  return (
    <>
      {progress !== null && (
        <View style={styles.download}>
          <AppText variant="label">{t('circles.downloading')}</AppText>
          <ProgressBar progress={progress} label={t('circles.downloading')} />
        </View>
      )}
      <ListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  download: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
