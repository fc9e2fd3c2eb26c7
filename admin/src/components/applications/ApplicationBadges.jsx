import { useTranslation } from 'react-i18next';
import Badge from '../Badge';

const STATUS_TONES = {
  submitted_unpaid: 'warning',
  paid: 'info',
  accepted: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

/** @param {{application: import('@meguri/common/schema').AdminApplication}} props */
export default function ApplicationBadges({
  application: { status, overdue, receivedYen, refundStatus, transferReportedAt },
}) {
  const { t } = useTranslation();
  return (
    <span className="flex max-w-52 flex-wrap gap-1">
      <Badge tone={STATUS_TONES[status]}>{t(`applications.statuses.${status}`)}</Badge>
      {status === 'submitted_unpaid' && receivedYen > 0 && <Badge>{t('applications.partlyPaid')}</Badge>}
      {status === 'submitted_unpaid' && transferReportedAt && (
        <Badge>{t('applications.payments.transfer_reported')}</Badge>
      )}
      {overdue && <Badge tone="danger">{t('applications.payments.overdue')}</Badge>}
      {refundStatus === 'due' && <Badge tone="warning">{t('applications.payments.refund_due')}</Badge>}
      {refundStatus === 'refunded' && <Badge>{t('applications.payments.refunded')}</Badge>}
    </span>
  );
}
