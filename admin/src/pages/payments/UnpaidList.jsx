import { formatYen } from '@meguri/common/yen';
import { CircleCheckIcon } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import FilterSelect from '../../components/FilterSelect';
import { getOutstandingYen } from '../../utils/applications';
import PaymentList from './PaymentList';

export default function UnpaidList() {
  const { t } = useTranslation();
  const [payment, setPayment] = useState('');
  const amountColumn = {
    header: t('applications.outstanding'),
    renderCell: (application) => (
      <>
        {formatYen(getOutstandingYen(application))}
        {application.receivedYen > 0 && (
          <p className="caption">
            {t('payments.receivedAmount', { amount: formatYen(application.receivedYen) })}
          </p>
        )}
      </>
    ),
  };
  return (
    <PaymentList
      filters={{ status: 'submitted_unpaid', payment: payment || undefined }}
      amountColumn={amountColumn}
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
