import { SearchXIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyView from './EmptyView';

export default function NoResultsView({ query, onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={SearchXIcon}
      title={query ? t('common.noResultsFor', { query }) : t('common.noResults')}
      message={t('common.noResultsHint')}
    >
      <Button onClick={onClear}>{t('common.clearFilters')}</Button>
    </EmptyView>
  );
}
