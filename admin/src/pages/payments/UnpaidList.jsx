import { formatYen } from '@meguri/common/yen';
import { CircleCheckIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import { getOutstandingYen } from '../../utils/applications';
import PaymentList from './PaymentList';

export default function UnpaidList() {
  const { t } = useTranslation();
  const amountColumn = {
    header: t('applications.outstanding'),
    renderCell: (application) => (
      <>
        {formatYen(getOutstandingYen(application))}
        {application.receivedYen > 0 && (
          <p className="caption font-sans font-normal">
            {t('payments.receivedAmount', { amount: formatYen(application.receivedYen) })}
          </p>
        )}
      </>
    ),
  };
  return (
    <PaymentList
      initialFilters={{ status: 'submitted_unpaid' }}
      paymentSelect={{
        label: t('applications.payment'),
        emptyLabel: t('payments.allUnpaid'),
        values: ['transfer_reported', 'overdue'],
      }}
      amountColumn={amountColumn}
      emptyView={
        <EmptyView
          icon={CircleCheckIcon}
          title={t('payments.noUnpaidTitle')}
          message={t('payments.noUnpaidMessage')}
        />
      }
    />
  );
}
