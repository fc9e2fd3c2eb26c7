import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import { getApplicationStage, isPaymentDue } from '../../../utils/applications/stage';

/**
 * Explains a payment that is reported, was not received or is overdue. Otherwise it renders nothing.
 * @param {{application: import('@meguri/common/schema').Application}} props
 */
export default function PaymentNotice({ application }) {
  const { t } = useTranslation();
  const stage = getApplicationStage(application);

  if (stage === 'waiting') return <Notice tone="success" icon="clock" message={t('payment.waiting')} />;
  if (isPaymentDue(application) && application.transferNotReceivedAt) {
    return <Notice tone="warning" icon="alert-triangle" message={t('payment.notReceived')} />;
  }
  if (stage === 'overdue') return <Notice tone="warning" icon="clock" message={t('payment.overdue')} />;
  return null;
}
