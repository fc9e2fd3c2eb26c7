import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ErrorView from '../../../components/ErrorView';
import MissingRecordView from '../../../components/MissingRecordView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SignedOutView from '../../../components/SignedOutView';
import Skeleton, { SkeletonBlock } from '../../../components/Skeleton';
import SystemBars from '../../../components/SystemBars';
import { spacing } from '../../../constants/theme';
import { useSession } from '../../../context/SessionContext';
import { DarkThemeProvider } from '../../../context/ThemeContext';
import SampleView from './SampleView';
import { useCatalogSample, useOwnSample } from './useSample';

/**
 * Shows the artwork `artworkId`, the product `productId`, or else the cut of `participationId`. With `eventId` it is
 * read from that event's catalog, and otherwise from the user's own circle.
 */
export default function SampleViewerScreen({ route: { params } }) {
  const isFocused = useIsFocused();

  return (
    <DarkThemeProvider>
      {isFocused && <SystemBars />}
      <Screen>{params.eventId ? <CatalogSample {...params} /> : <OwnSample {...params} />}</Screen>
    </DarkThemeProvider>
  );
}

function CatalogSample(params) {
  const { sample, error, refetch } = useCatalogSample(params);

  if (sample) return <SampleView sample={sample} />;
  return (
    <>
      <ScreenHeader />
      <SamplePlaceholder isMissing={sample === null} error={error} onRetry={refetch} />
    </>
  );
}

function OwnSample(params) {
  const { user } = useSession();
  const { sample, error, refetch } = useOwnSample(params);

  if (user && sample) return <SampleView sample={sample} />;
  return (
    <>
      <ScreenHeader />
      {user ? (
        <SamplePlaceholder isMissing={sample === null} error={error} onRetry={refetch} />
      ) : (
        <SignedOutView />
      )}
    </>
  );
}

function SamplePlaceholder({ isMissing, error, onRetry }) {
  const { t } = useTranslation();

  if (isMissing) {
    return (
      <MissingRecordView
        icon="eye-off"
        title={t('samples.missingTitle')}
        message={t('samples.missingMessage')}
      />
    );
  }
  if (error) return <ErrorView error={error} onRetry={onRetry} />;
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="100%" height="75%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1, justifyContent: 'center', padding: spacing.lg } });
