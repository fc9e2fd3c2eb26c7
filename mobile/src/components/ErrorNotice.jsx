import { getErrorMessage } from '@meguri/common/errorMessages';
import { useTranslation } from 'react-i18next';
import Notice from './Notice';
import SessionNotice from './SessionNotice';

/** Shows `error` inside a form or section. Renders nothing while `error` is null. */
export default function ErrorNotice({ error, onRetry, style }) {
  const { t } = useTranslation();
  if (!error) return null;
  if (error.code === 'unauthorized') return <SessionNotice error={error} onRetry={onRetry} style={style} />;
  return (
    <Notice
      tone="danger"
      icon={error.isNetworkError ? 'wifi-off' : 'alert-circle'}
      message={getErrorMessage(error, t)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      style={style}
    />
  );
}
