import { formatYen } from '@meguri/common/yen';
import { CircleCheckIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import PaymentList from './PaymentList';

export default function RefundList() {
  const { t } = useTranslation();
  const amountColumn = {
    header: t('payments.refundAmount'),
    renderCell: ({ refundYen, refundedYen }, payment) =>
      formatYen(payment === 'refunded' ? refundedYen : refundYen),
  };
  return (
    <PaymentList
      initialFilters={{ payment: 'refund_due' }}
      paymentSelect={{ label: t('common.status'), values: ['refund_due', 'refunded'] }}
      amountColumn={amountColumn}
      emptyView={
        <EmptyView
          icon={CircleCheckIcon}
          title={t('payments.noRefundsTitle')}
          message={t('payments.noRefundsMessage')}
        />
      }
    />
  );
}
