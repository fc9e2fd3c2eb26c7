import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { confirmPayment, recordRefund, reportNotReceived } from '../../services/applications';
import { getCircleName, isApplicantErased } from '../../utils/applications';
import ConfirmButton from '../dialogs/ConfirmButton';

/**
 * The payment actions that the application's state allows.
 * @param {{application: import('@meguri/common/schema').AdminApplication, isSmall?: boolean}} props
 */
export default function PaymentButtons({ application, isSmall }) {
  const { t } = useTranslation();
  const { id, status, feeYen, receivedYen, paidAt, transferReportedAt, refundStatus, refundYen } =
    application;
  const isUnpaid = status === 'submitted_unpaid';
  const textValues = {
    name: getCircleName(application, t),
    amount: formatYen(feeYen - receivedYen),
    refund: formatYen(refundYen),
    context: isApplicantErased(application) ? 'erased' : undefined,
  };
  const sharedProps = { isSmall, textValues };
  return (
    <>
      {isUnpaid && transferReportedAt && (
        <ConfirmButton
          {...sharedProps}
          variant="plain"
          textKey="payments.notReceived"
          sendRequest={(api) => reportNotReceived(api, id)}
        />
      )}
      {isUnpaid && (
        <ConfirmButton
          {...sharedProps}
          textKey="payments.confirm"
          sendRequest={(api) => confirmPayment(api, id)}
        />
      )}
      {status === 'cancelled' && !paidAt && (
        <ConfirmButton
          {...sharedProps}
          textKey="payments.confirmCancelled"
          sendRequest={(api) => confirmPayment(api, id)}
        />
      )}
      {refundStatus === 'due' && (
        <ConfirmButton
          {...sharedProps}
          textKey="payments.refund"
          sendRequest={(api) => recordRefund(api, id, refundYen)}
        />
      )}
    </>
  );
}
