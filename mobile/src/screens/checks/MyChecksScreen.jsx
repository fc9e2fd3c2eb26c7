import { useTranslation } from 'react-i18next';
import ChecklistStatusView from '../../components/ChecklistStatusView';
import EmptyView from '../../components/EmptyView';
import ErrorView from '../../components/ErrorView';
import ListSkeleton from '../../components/ListSkeleton';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenHeader from '../../components/ScreenHeader';
import SignedOutView from '../../components/SignedOutView';
import { useEventId } from '../../context/EventIdContext';
import { useSession } from '../../context/SessionContext';
import { useCatalog } from '../../hooks/useCatalog';
import { useChecks } from '../../hooks/useChecks';
import { useFirstSync } from '../../hooks/useFirstSync';
import CheckBrowser from './CheckBrowser';

export default function MyChecksScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const eventId = useEventId();
  const { catalog, savedAt } = useCatalog(eventId);
  const checks = useChecks(eventId);
  const firstSync = useFirstSync(eventId);

  if (catalog && checks?.length > 0)
    return <CheckBrowser catalog={catalog} checks={checks} savedAt={savedAt} />;

  function renderState() {
    if (!user) {
      return (
        <SignedOutView
          icon="star"
          title={t('checks.signedOutTitle')}
          message={t('checks.signedOutMessage')}
        />
      );
    }
    if (!catalog || !checks) return <ChecklistStatusView eventId={eventId} />;
    if (firstSync.isPending) {
      return firstSync.error ? (
        <ErrorView error={firstSync.error} onRetry={firstSync.refetch} />
      ) : (
        <ListSkeleton />
      );
    }
    return (
      <ScreenContent>
        <OfflineBanner eventId={eventId} savedAt={savedAt} />
        <EmptyView
          icon="star"
          title={t('checks.emptyTitle')}
          message={t('checks.emptyMessage')}
          actionLabel={t('map.browseCircles')}
          onAction={() => navigation.navigate('Circles')}
        />
      </ScreenContent>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('checks.title')} subtitle={catalog?.event.name} />
      {renderState()}
    </Screen>
  );
}
