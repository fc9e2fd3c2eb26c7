import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import SummaryRow from '../SummaryRow';

function describeFee({ feeYen, paidAt, refundStatus }, t) {
  const amount = formatYen(feeYen);
  if (!paidAt || feeYen === 0) return amount;
  return t(refundStatus === 'refunded' ? 'applications.amountRefunded' : 'applications.amountPaid', {
    amount,
  });
}

/**
 * The fee, followed by the balance if a different amount has arrived or a refund is due.
 * @param {{application: import('@meguri/common/schema').Application}} props
 */
export default function FeeRows({ application }) {
  const { t } = useTranslation();
  const { spaceType, days, feeYen, receivedYen, refundedYen, refundYen, refundStatus, payment } = application;
  const feeLabel = t(`applications.spaceSummary.${spaceType}`, { count: days.length });
  // A stored application can lack `receivedYen`.
  const hasBalance = receivedYen > 0 && (receivedYen !== feeYen || refundStatus === 'due');

  if (!hasBalance) {
    return <SummaryRow label={feeLabel} value={describeFee(application, t)} valueVariant="subheading" />;
  }
  return (
    <>
      <SummaryRow label={feeLabel} value={formatYen(feeYen)} />
      <SummaryRow label={t('payment.received')} value={formatYen(receivedYen)} />
      {refundedYen > 0 && <SummaryRow label={t('payment.refunded')} value={formatYen(refundedYen)} />}
      {refundStatus === 'due' && (
        <SummaryRow label={t('payment.refundDue')} value={formatYen(refundYen)} valueVariant="subheading" />
      )}
      {payment && (
        <SummaryRow
          label={t('payment.remaining')}
          value={formatYen(payment.amountYen)}
          valueVariant="subheading"
        />
      )}
    </>
  );
}
