import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';

export default function NoCirclesView({ catalog, query, onClearFilters }) {
  const { t } = useTranslation();

  if (catalog.participationCount === 0) {
    return <EmptyView icon="grid" title={t('circles.emptyTitle')} message={t('circles.emptyMessage')} />;
  }
  return (
    <EmptyView
      icon="search"
      title={t('circles.noResultsTitle')}
      message={query ? t('circles.noResultsForQuery', { query }) : t('circles.noResultsForFilters')}
      actionLabel={t('circles.clearFilters')}
      onAction={onClearFilters}
    />
  );
}
