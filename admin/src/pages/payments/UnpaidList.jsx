import { formatYen } from '@meguri/common/yen';
import { CircleCheckIcon } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import FilterSelect from '../../components/FilterSelect';
import PaymentList from './PaymentList';

export default function UnpaidList() {
  const { t } = useTranslation();
  const [payment, setPayment] = useState('');
  return (
    <PaymentList
      filters={{ status: 'submitted_unpaid', payment: payment || undefined }}
      amountColumn={{ header: t('applications.fee'), render: ({ feeYen }) => formatYen(feeYen) }}
      emptyView={
        <EmptyView
          icon={CircleCheckIcon}
          title={t('payments.noUnpaidTitle')}
          message={t('payments.noUnpaidMessage')}
        />
      }
    >
      <FilterSelect
        label={t('applications.payment')}
        emptyLabel={t('payments.allUnpaid')}
        values={['transfer_reported', 'overdue']}
        getLabel={(state) => t(`applications.payments.${state}`)}
        value={payment}
        onChange={setPayment}
      />
    </PaymentList>
  );
}
