import { getErrorMessage } from '@meguri/common/errorMessages';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ConnectionNotice from '../../../components/ConnectionNotice';
import EmptyView from '../../../components/EmptyView';
import ErrorNotice from '../../../components/ErrorNotice';
import ScreenContent from '../../../components/ScreenContent';
import ScreenFooter from '../../../components/ScreenFooter';
import SignedOutView from '../../../components/SignedOutView';
import Skeleton, { SkeletonBlock } from '../../../components/Skeleton';
import { radii } from '../../../constants/theme';
import { useSession } from '../../../context/SessionContext';
import { usePaymentInstructions, useReportTransfer } from '../../../hooks/useApplications';
import StepTitle from '../StepTitle';
import PaymentNotice from './PaymentNotice';
import TransferDetails from './TransferDetails';

/**
 * The body and footer for paying by bank transfer.
 * @param {{application: import('@meguri/common/schema').Application}} props
 */
export default function PaymentView({ application, onPostpone }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { data: instructions, error, isFetching, refetch } = usePaymentInstructions(application);
  const reportMutation = useReportTransfer();

  if (!instructions && !user) return <SignedOutView />;
  return (
    <>
      <ScreenContent>
        <StepTitle title={t('payment.title')} subtitle={application.event.name} />
        <ConnectionNotice message={t('applications.offline')} />
        <PaymentNotice application={application} />
        {instructions ? (
          <TransferDetails instructions={instructions} />
        ) : (
          <TransferPlaceholder error={error} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <ErrorNotice error={reportMutation.error} />
        {instructions ? (
          <Button
            label={t('payment.reportTransfer')}
            isLoading={reportMutation.isPending}
            onPress={() => reportMutation.mutate(application)}
          />
        ) : (
          <Button label={t('payment.payNow')} isLoading={isFetching} onPress={() => refetch()} />
        )}
        <Button variant="ghost" isCompact label={t('payment.postpone')} onPress={onPostpone} />
      </ScreenFooter>
    </>
  );
}

function TransferPlaceholder({ error }) {
  const { t } = useTranslation();
  if (error) {
    return (
      <EmptyView
        icon="alert-triangle"
        tone="warning"
        title={t('payment.failedTitle')}
        message={getErrorMessage(error, t)}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock width="100%" height={320} radius={radii.card} />
    </Skeleton>
  );
}
