import { useTranslation } from 'react-i18next';
import LoadErrorNotice from '../../components/LoadErrorNotice';

/** Says why `query` could not download the newest messages. */
export default function RefreshNotice({ query: { error, refetch } }) {
  const { t } = useTranslation();
  return <LoadErrorNotice error={error} offlineMessage={t('messages.needsConnection')} onRetry={refetch} />;
}
