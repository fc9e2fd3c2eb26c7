import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import Notice from '../../../components/Notice';
import { getApplicationStage, isPaymentDue } from '../../../utils/applications/stage';

/**
 * Explains a payment that is reported, not received, partial, overdue or too large. Otherwise it renders nothing.
 * @param {{application: import('@meguri/common/schema').Application}} props
 */
export default function PaymentNotice({ application }) {
  const { t } = useTranslation();
  const { feeYen, receivedYen, refundYen, refundStatus, payment, transferNotReceivedAt } = application;
  const stage = getApplicationStage(application);

  if (stage === 'waiting') return <Notice tone="success" icon="clock" message={t('payment.waiting')} />;
  if (isPaymentDue(application) && transferNotReceivedAt) {
    return <Notice tone="warning" icon="alert-triangle" message={t('payment.notReceived')} />;
  }
  if (payment && receivedYen > 0) {
    const message = t('payment.partial', {
      received: formatYen(receivedYen),
      fee: formatYen(feeYen),
      remaining: formatYen(payment.amountYen),
    });
    return <Notice tone="warning" icon="alert-triangle" message={message} />;
  }
  if (stage === 'overdue') return <Notice tone="warning" icon="clock" message={t('payment.overdue')} />;
  if (['paid', 'accepted'].includes(stage) && refundStatus === 'due') {
    return <Notice message={t('payment.excess', { amount: formatYen(refundYen) })} />;
  }
  return null;
}
