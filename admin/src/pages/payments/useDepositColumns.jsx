import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import { useFormat } from '../../hooks/useFormat';
import { joinCaption } from '../../utils/text';

const STATUS_TONES = { confirmed: 'success', matched: 'success', review: 'warning', dismissed: 'neutral' };

/** Returns the table columns of a `StatementRow`. */
export function useDepositColumns() {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  return [
    {
      header: t('deposits.columns.payerColumn'),
      canWrap: true,
      renderCell: ({ payer }) => <span className="font-semibold">{payer || '–'}</span>,
    },
    {
      header: t('deposits.columns.dateColumn'),
      renderCell: ({ depositDate }) => formatCalendarDate(depositDate),
    },
    {
      header: t('deposits.columns.amountColumn'),
      isNumeric: true,
      renderCell: ({ amountYen }) => formatYen(amountYen),
    },
    {
      header: t('common.status'),
      canWrap: true,
      renderCell: ({ status, reviewReason, application }) => (
        <>
          <Badge tone={STATUS_TONES[status]}>
            {status === 'review' ? t(`deposits.reasons.${reviewReason}`) : t(`deposits.statuses.${status}`)}
          </Badge>
          {application && (
            <p className="caption mt-1">
              {joinCaption(application.circleName, formatYen(application.feeYen), application.eventName)}
            </p>
          )}
        </>
      ),
    },
  ];
}
