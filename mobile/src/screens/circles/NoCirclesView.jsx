import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import { hasActiveFilter } from './useCircleFilters';

export default function NoCirclesView({ catalog, filters, onClearFilters }) {
  const { t } = useTranslation();

  if (catalog.participationCount === 0) {
    return <EmptyView icon="grid" title={t('circles.emptyTitle')} message={t('circles.emptyMessage')} />;
  }
  return (
    <EmptyView
      icon="search"
      title={t('circles.noResultsTitle')}
      message={
        hasActiveFilter(filters)
          ? t('circles.noResultsForFilters')
          : t('circles.noResultsForQuery', { query: filters.query.trim() })
      }
      actionLabel={t('circles.clearFilters')}
      onAction={onClearFilters}
    />
  );
}
