import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useApplication } from '../../../hooks/useApplications';
import { isPaymentDue } from '../../../utils/applications/stage';
import CardSkeleton from '../CardSkeleton';
import PaymentView from './PaymentView';

export default function PaymentScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const isFocused = useIsFocused();
  const applicationQuery = useApplication(applicationId);
  const { data: application } = applicationQuery;
  const hasNothingToPay = application === null || (Boolean(application) && !isPaymentDue(application));

  // Once the transfer is reported or confirmed, its details would invite a second transfer.
  useEffect(() => {
    // `popTo` removes the top route, which a deep link may have opened above this one.
    if (hasNothingToPay && isFocused) navigation.popTo('Application', { applicationId });
  }, [hasNothingToPay, isFocused, navigation, applicationId]);

  return (
    <Screen>
      <ScreenHeader title={t('payment.screenTitle')} />
      <QueryView query={applicationQuery} skeleton={<CardSkeleton heights={[56, 220, 240]} />}>
        {() =>
          !hasNothingToPay && <PaymentView application={application} onPostpone={() => navigation.goBack()} />
        }
      </QueryView>
    </Screen>
  );
}
