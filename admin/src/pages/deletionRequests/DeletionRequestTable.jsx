import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ConfirmButton from '../../components/dialogs/ConfirmButton';
import Table from '../../components/Table';
import { useFormat } from '../../hooks/useFormat';
import { completeDeletionRequest } from '../../services/deletionRequests';
import { joinCaption } from '../../utils/text';

const MILLISECONDS_PER_DAY = 86_400_000;

function RequestStatus({ request, nowMs }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  if (request.status === 'done')
    return (
      <span className="wrap-anywhere whitespace-normal">
        {joinCaption(
          t('deletionRequests.statuses.done'),
          request.completedByName,
          formatTimestamp(request.completedAt),
        )}
      </span>
    );

  const dayCount = Math.max(0, Math.floor((nowMs - Date.parse(request.requestedAt)) / MILLISECONDS_PER_DAY));
  return (
    <span className="flex gap-1">
      <Badge>{t('deletionRequests.age', { count: dayCount })}</Badge>
      {request.refundDueYen > 0 && (
        <Badge tone="warning">
          {t('deletionRequests.refundFirst', { amount: formatYen(request.refundDueYen) })}
        </Badge>
      )}
    </span>
  );
}

/** @param {{requests: import('@meguri/common/schema').DeletionRequest[], nowMs: number}} props */
export default function DeletionRequestTable({ requests, nowMs }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const columns = [
    {
      header: t('deletionRequests.user'),
      canWrap: true,
      renderCell: ({ displayName, circleName }) => (
        <>
          <p className="font-semibold">{displayName ?? t('common.erased')}</p>
          <p className="caption">{circleName}</p>
        </>
      ),
    },
    {
      header: t('deletionRequests.requestedAt'),
      renderCell: ({ requestedAt }) => formatTimestamp(requestedAt),
    },
    {
      header: t('common.status'),
      renderCell: (request) => <RequestStatus request={request} nowMs={nowMs} />,
    },
    {
      renderCell: ({ id, status, displayName, refundDueYen }) =>
        status === 'pending' && (
          <ConfirmButton
            isSmall
            isDestructive
            disabled={refundDueYen > 0}
            textKey="deletionRequests.complete"
            textValues={{ name: displayName }}
            sendRequest={(api) => completeDeletionRequest(api, id)}
          />
        ),
    },
  ];
  return <Table label={t('deletionRequests.title')} columns={columns} rows={requests} />;
}
