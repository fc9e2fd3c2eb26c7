import { isApplicationWindowOpen } from '@meguri/common/dates';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../../components/EmptyView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useNow } from '../../../hooks/useNow';
import { DONE_STEP_NUMBER, PAYMENT_STEP_NUMBER } from '../../../utils/applications/draftForm';
import { findActiveApplication, isPaymentDue } from '../../../utils/applications/stage';
import PaymentView from '../payment/PaymentView';
import DoneStep from './DoneStep';
import DraftSteps from './DraftSteps';
import StepHeader from './StepHeader';

/** Chooses between the draft's steps, payment and the last step, by the application's status. */
export default function ApplicationFlow({ event, circle, applications, storedDraft }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const nowMs = useNow();
  const application = findActiveApplication(applications, event.id);
  const isSubmitted = Boolean(application) && application.status !== 'draft';
  // Fixed at mount, so that a later submit continues to payment.
  const [submittedApplicationId] = useState(isSubmitted ? application.id : null);
  // Never returns to false, so that a window that closes keeps the form open.
  const [canApply, setCanApply] = useState(false);
  if (!canApply && (application || isApplicationWindowOpen(event, nowMs))) setCanApply(true);

  useEffect(() => {
    // `popTo` removes the top route, which a deep link may have opened above this one.
    if (submittedApplicationId && isFocused) {
      navigation.popTo('Application', { applicationId: submittedApplicationId });
    }
  }, [submittedApplicationId, isFocused, navigation]);

  if (submittedApplicationId) return null;
  if (!canApply) return <ApplicationsClosedView event={event} />;
  if (isSubmitted) return <SubmittedSteps application={application} />;
  return (
    <DraftSteps
      event={event}
      circle={circle}
      application={application}
      pastApplications={applications.filter(({ submittedAt }) => submittedAt !== null)}
      storedDraft={storedDraft}
    />
  );
}

function SubmittedSteps({ application }) {
  const [isPaymentPostponed, setIsPaymentPostponed] = useState(false);
  const isPaying = isPaymentDue(application) && !isPaymentPostponed;

  return (
    <Screen>
      <StepHeader stepNumber={isPaying ? PAYMENT_STEP_NUMBER : DONE_STEP_NUMBER} />
      {isPaying ? (
        <PaymentView application={application} onPostpone={() => setIsPaymentPostponed(true)} />
      ) : (
        <DoneStep application={application} onPay={() => setIsPaymentPostponed(false)} />
      )}
    </Screen>
  );
}

function ApplicationsClosedView({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('events.apply')} />
      <EmptyView
        icon="calendar"
        tone="neutral"
        title={t('apply.closedTitle')}
        message={t('apply.closedMessage', { name: event.name })}
        actionLabel={t('map.browseCircles')}
        onAction={() => navigation.popTo('Event', { eventId: event.id })}
      />
    </Screen>
  );
}
