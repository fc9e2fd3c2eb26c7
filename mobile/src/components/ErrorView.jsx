import { getErrorMessage } from '@meguri/common/errorMessages';
import { useTranslation } from 'react-i18next';
import EmptyView from './EmptyView';

/** Replaces content that could not be loaded. */
export default function ErrorView({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={error.isNetworkError ? 'wifi-off' : 'alert-triangle'}
      tone={error.isNetworkError ? 'neutral' : 'danger'}
      title={t(error.isNetworkError ? 'common.noConnection' : 'common.loadFailed')}
      message={getErrorMessage(error, t)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
