import { useTranslation } from 'react-i18next';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useFormat } from '../../hooks/useFormat';
import { joinCaption } from '../../utils/text';

/** @param {import('@meguri/common/schema').AdminApplicationDetail} application */
function listHistoryEntries(application) {
  const entries = [
    { kind: 'submitted', timestamp: application.submittedAt },
    { kind: 'transferReported', timestamp: application.transferReportedAt },
    { kind: 'notReceived', timestamp: application.transferNotReceivedAt },
    { kind: 'paid', timestamp: application.paidAt, actor: application.paymentConfirmedBy },
    { kind: application.status, timestamp: application.decidedAt, actor: application.decidedBy },
    { kind: 'cancelled', timestamp: application.cancelledAt },
    { kind: 'refunded', timestamp: application.refundedAt, actor: application.refundedBy },
  ];
  return entries
    .filter(({ timestamp }) => timestamp)
    .sort((first, second) => Date.parse(first.timestamp) - Date.parse(second.timestamp));
}

export default function ApplicationHistory({ application }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat(useCurrentEvent().timeZone);
  return (
    <section className="rounded-2xl bg-fill p-4">
      <h3 className="mb-2 text-base">{t('applications.historyTitle')}</h3>
      <ol className="space-y-2">
        {listHistoryEntries(application).map(({ kind, timestamp, actor }) => (
          <li key={kind} className="flex flex-wrap items-center gap-x-3">
            <span className="size-2 rounded-full bg-brand" />
            <span className="grow font-medium">{t(`applications.history.${kind}`)}</span>
            <span className="text-text-secondary">
              {joinCaption(actor?.displayName, formatTimestamp(timestamp))}
            </span>
          </li>
        ))}
      </ol>
    </section>
  );
}
