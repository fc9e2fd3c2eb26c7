import { formatYen } from '@meguri/common/yen';
import { CircleCheckIcon } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import FilterSelect from '../../components/FilterSelect';
import PaymentList from './PaymentList';

export default function RefundList() {
  const { t } = useTranslation();
  const [payment, setPayment] = useState('refund_due');
  const amountColumn = {
    header: t('payments.refundAmount'),
    renderCell: ({ refundYen, refundedYen }) => formatYen(payment === 'refunded' ? refundedYen : refundYen),
  };
  return (
    <PaymentList
      filters={{ payment }}
      amountColumn={amountColumn}
      emptyView={
        <EmptyView
          icon={CircleCheckIcon}
          title={t('payments.noRefundsTitle')}
          message={t('payments.noRefundsMessage')}
        />
      }
    >
      <FilterSelect
        label={t('common.status')}
        values={['refund_due', 'refunded']}
        getLabel={(state) => t(`applications.payments.${state}`)}
        value={payment}
        onChange={setPayment}
      />
    </PaymentList>
  );
}
