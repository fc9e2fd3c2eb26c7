import { ShieldCheckIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import Page from '../../components/Page';
import PagedView from '../../components/PagedView';
import SegmentedControl from '../../components/SegmentedControl';
import { useDeletionRequests } from '../../hooks/useDeletionRequests';
import { useFilters } from '../../hooks/useFilters';
import DeletionRequestTable from './DeletionRequestTable';

const STATUSES = ['pending', 'done'];

export default function DeletionRequestsPage() {
  const { t } = useTranslation();
  const {
    filters: { status = 'pending' },
    page,
    updateFilters,
    setPage,
  } = useFilters();
  const query = useDeletionRequests({ status, page });
  return (
    <Page title={t('deletionRequests.title')} description={t('deletionRequests.description')}>
      <div className="card">
        <div className="toolbar">
          <SegmentedControl
            label={t('common.status')}
            values={STATUSES}
            getLabel={(name) => t(`deletionRequests.statuses.${name}`)}
            value={status}
            onChange={(name) => updateFilters({ status: name })}
          />
        </div>
        <PagedView
          query={query}
          page={page}
          onPageChange={setPage}
          emptyView={
            <EmptyView
              icon={ShieldCheckIcon}
              title={t('deletionRequests.emptyTitle')}
              message={t('deletionRequests.emptyMessage')}
            />
          }
        >
          {({ deletionRequests }) => (
            <DeletionRequestTable requests={deletionRequests} nowMs={query.dataUpdatedAt} />
          )}
        </PagedView>
      </div>
    </Page>
  );
}
