import { useTranslation } from 'react-i18next';
import Notice from './Notice';

/** Shows the server's `reason` for rejecting a queued edit. Renders nothing without one. */
export default function SyncErrorNotice({ reason, onRetry, style }) {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off"
      message={t('circleDetail.notSynced', { reason })}
      actionLabel={t('checks.retry')}
      style={style}
      onAction={onRetry}
    />
  );
}
