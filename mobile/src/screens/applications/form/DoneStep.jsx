import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ScreenContent from '../../../components/ScreenContent';
import ScreenFooter from '../../../components/ScreenFooter';
import { isPaymentDue } from '../../../utils/applications/stage';
import ApplicationTicket from '../ApplicationTicket';
import ApplicationTimeline from '../ApplicationTimeline';
import StepTitle from '../StepTitle';

/** @param {{application: import('@meguri/common/schema').Application}} props */
export default function DoneStep({ application, onPay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsPayment = isPaymentDue(application);

  return (
    <>
      <ScreenContent>
        <StepTitle
          title={t('apply.doneTitle')}
          subtitle={t(needsPayment ? 'apply.doneUnpaid' : 'apply.doneMessage')}
        />
        <ApplicationTicket application={application} />
        <ApplicationTimeline application={application} />
      </ScreenContent>
      <ScreenFooter>
        {needsPayment && <Button label={t('payment.payNow')} onPress={onPay} />}
        <Button
          variant={needsPayment ? 'secondary' : 'primary'}
          label={t('apply.viewApplication')}
          onPress={() => navigation.popTo('Application', { applicationId: application.id })}
        />
      </ScreenFooter>
    </>
  );
}
