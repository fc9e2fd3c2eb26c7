import { formatYen } from '@meguri/common/yen';
import { BanknoteIcon, ClockIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import StatCard from './StatCard';

/** @param {{overview: import('@meguri/common/schema').EventOverview}} props */
export default function FeeStatCards({ overview: { fees, applications } }) {
  const { t } = useTranslation();
  return (
    <>
      <StatCard
        icon={BanknoteIcon}
        label={t('payments.received')}
        value={formatYen(fees.receivedYen)}
        caption={t('payments.refundedAmount', { amount: formatYen(fees.refundedYen) })}
      />
      <StatCard
        icon={ClockIcon}
        label={t('payments.outstanding')}
        value={formatYen(fees.outstandingYen)}
        caption={t('payments.unpaidCount', { count: applications.submittedUnpaid })}
      />
    </>
  );
}
