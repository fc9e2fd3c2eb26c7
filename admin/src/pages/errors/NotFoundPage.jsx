import { CompassIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DocumentTitle from '../../components/DocumentTitle';
import EmptyView from '../../components/EmptyView';

export default function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <EmptyView icon={CompassIcon} title={t('notFound.title')} message={t('notFound.message')}>
      <DocumentTitle title={t('notFound.title')} />
      <Button to="/">{t('notFound.action')}</Button>
    </EmptyView>
  );
}
