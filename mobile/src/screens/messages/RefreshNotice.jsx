import { useTranslation } from 'react-i18next';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';

/** Says why `query` could not download the newest messages. Being offline is normal, so it is not shown in red. */
export default function RefreshNotice({ query: { error, refetch } }) {
  const { t } = useTranslation();
  if (!error?.isNetworkError) return <ErrorNotice error={error} onRetry={refetch} />;
  return (
    <Notice
      icon="wifi-off"
      message={t('messages.needsConnection')}
      actionLabel={t('common.retry')}
      onAction={refetch}
    />
  );
}
