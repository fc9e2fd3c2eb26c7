import { getErrorMessage } from '@meguri/common/errorMessages';
import { CircleAlertIcon, WifiOffIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyView from './EmptyView';
import Skeleton from './Skeleton';

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export default function QueryView({ query, skeleton = <Skeleton />, children }) {
  const { t } = useTranslation();
  const { data, error, refetch } = query;

  // A failed background refetch sets `error` while `data` is still usable. `StaleDataNotice` reports it.
  if (data) return children(data);
  if (!error) return skeleton;
  return (
    <div role="alert">
      <EmptyView
        icon={error.isNetworkError ? WifiOffIcon : CircleAlertIcon}
        title={t('common.loadFailed')}
        message={getErrorMessage(error, t)}
      >
        <Button onClick={() => refetch()}>{t('common.retry')}</Button>
      </EmptyView>
    </div>
  );
}
