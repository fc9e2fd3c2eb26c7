import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ConnectionNotice from '../../../components/ConnectionNotice';
import FormSkeleton from '../../../components/FormSkeleton';
import MissingRecordView from '../../../components/MissingRecordView';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { spacing } from '../../../constants/theme';
import { useStoredDraft } from '../../../hooks/useApplicationDraft';
import { useApplications } from '../../../hooks/useApplications';
import { useEvents } from '../../../hooks/useEvents';
import { useOwnCircle } from '../../../hooks/useOwnCircle';
import ApplicationFlow from './ApplicationFlow';

/** Starts or resumes the user's application to an event, or opens the one that is already submitted. */
export default function ApplyScreen({ route }) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const query = useApplyData(eventId);

  if (query.data?.event) return <ApplicationFlow key={eventId} {...query.data} />;
  return (
    <Screen>
      <ScreenHeader title={t('events.apply')} />
      <ConnectionNotice message={t('applications.offline')} style={styles.notice} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => <MissingRecordView />}
      </QueryView>
    </Screen>
  );
}

/** Combines everything that the form starts from into one query result. */
function useApplyData(eventId) {
  // The organizer may have changed the window or the fees.
  const {
    events,
    error: eventsError,
    isAwaitingRefresh,
    refetch: refetchEvents,
  } = useEvents({ refreshesOnMount: true });
  const { data: circle, error: circleError, refetch: refetchCircle } = useOwnCircle();
  const { data: applications, error, hasRefreshed, refetch } = useApplications();
  const { data: storedDraft } = useStoredDraft(eventId);
  const event = events?.find(({ id }) => id === eventId);
  // The stored list lacks an event that was published since.
  const isEventLoaded = Boolean(event ?? (events && !isAwaitingRefresh && !eventsError));
  // After a failed write, the stored list lacks the application of `storedDraft`, which the form would overwrite.
  const applicationId = storedDraft?.applicationId;
  const isApplicationLoaded =
    !applicationId || hasRefreshed || applications?.some(({ id }) => id === applicationId);
  const isLoaded =
    isEventLoaded && isApplicationLoaded && ![circle, applications, storedDraft].includes(undefined);

  return {
    data: isLoaded ? { event, circle, applications, storedDraft } : undefined,
    error: error ?? circleError ?? (event ? null : eventsError),
    refetch: () => Promise.all([refetch(), refetchCircle(), refetchEvents()]),
  };
}

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.lg } });
