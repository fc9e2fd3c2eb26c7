import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ConnectionNotice from '../../components/ConnectionNotice';
import DestructiveAction from '../../components/DestructiveAction';
import MissingRecordView from '../../components/MissingRecordView';
import Panel from '../../components/Panel';
import QueryView from '../../components/QueryView';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import { spacing } from '../../constants/theme';
import { useApplication, useCancelApplication } from '../../hooks/useApplications';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { getApplicationStage, isCancellable } from '../../utils/applications/stage';
import ApplicationDetails from './ApplicationDetails';
import ApplicationSkeleton from './ApplicationSkeleton';
import ApplicationTicket from './ApplicationTicket';
import ApplicationTimeline from './ApplicationTimeline';
import CutReplacement from './cut/CutReplacement';
import PaymentNotice from './payment/PaymentNotice';
import RetractReportRow from './payment/RetractReportRow';
import { useNextAction } from './useNextAction';

export default function ApplicationScreen({ route }) {
  const { t } = useTranslation();
  const applicationQuery = useApplication(route.params.applicationId);

  return (
    <Screen>
      <ScreenHeader title={t('applications.detailTitle')} />
      <QueryView query={applicationQuery} skeleton={<ApplicationSkeleton />}>
        {(application) =>
          application ? (
            <ApplicationView
              key={application.id}
              application={application}
              refreshError={applicationQuery.error}
              onRefresh={applicationQuery.refetch}
            />
          ) : (
            <MissingRecordView />
          )
        }
      </QueryView>
    </Screen>
  );
}

/** @param {{application: import('@meguri/common/schema').Application}} props */
function ApplicationView({ application, refreshError, onRefresh }) {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(onRefresh);
  const nextAction = useNextAction(application);
  const cancelMutation = useCancelApplication();
  const isDraft = application.status === 'draft';

  return (
    <>
      <ScreenContent refreshControl={refreshControl}>
        <ConnectionNotice message={t('applications.offline')} />
        <RefreshErrorNotice error={refreshError} onRetry={onRefresh} />
        <PaymentNotice application={application} />
        <ApplicationTicket application={application} />
        {application.canReplaceCut && <CutReplacement application={application} />}
        <ApplicationTimeline application={application} />
        <Panel style={styles.details}>
          <ApplicationDetails application={application} />
        </Panel>
        <View>
          {getApplicationStage(application) === 'waiting' && <RetractReportRow application={application} />}
          {isCancellable(application) && (
            <DestructiveAction
              icon="x-circle"
              label={t('applications.cancel')}
              title={t('applications.cancelTitle', { name: application.event.name })}
              message={t(isDraft ? 'applications.cancelDraftMessage' : 'applications.cancelMessage')}
              confirmLabel={t('applications.confirmCancel')}
              cancelLabel={t('applications.keep')}
              mutation={cancelMutation}
              variables={application}
            />
          )}
        </View>
      </ScreenContent>
      {nextAction && (
        <ScreenFooter>
          <Button {...nextAction} />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingVertical: spacing.sm } });
