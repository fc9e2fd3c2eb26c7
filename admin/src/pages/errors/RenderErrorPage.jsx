import { CircleAlertIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyView from '../../components/EmptyView';

export default function RenderErrorPage() {
  const { t } = useTranslation();
  return (
    <EmptyView icon={CircleAlertIcon} title={t('common.loadFailed')} message={t('errors.unknown')}>
      <Button onClick={() => window.location.reload()}>{t('common.retry')}</Button>
    </EmptyView>
  );
}
