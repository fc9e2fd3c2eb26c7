import { useTranslation } from 'react-i18next';
import ErrorNotice from './ErrorNotice';
import Notice from './Notice';

/** An `ErrorNotice` for a section's download. A network error is normal, so it shows `offlineMessage` and is not red. */
export default function LoadErrorNotice({ error, offlineMessage, onRetry }) {
  const { t } = useTranslation();
  if (!error?.isNetworkError) return <ErrorNotice error={error} onRetry={onRetry} />;
  return (
    <Notice icon="wifi-off" message={offlineMessage} actionLabel={t('common.retry')} onAction={onRetry} />
  );
}
