import { ShieldCheckIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import Page from '../../components/Page';
import PagedView from '../../components/PagedView';
import SegmentedControl from '../../components/SegmentedControl';
import { useFilters } from '../../hooks/useFilters';
import { useReports } from '../../hooks/useReports';
import ReportItem from './ReportItem';

const STATUSES = ['open', 'taken_down', 'dismissed'];

export default function ReportsPage() {
  const { t } = useTranslation();
  const {
    filters: { status = 'open' },
    page,
    updateFilters,
    setPage,
  } = useFilters();
  const query = useReports({ status, page });
  return (
    <Page title={t('reports.title')} description={t('reports.description')}>
      <div className="card">
        <div className="toolbar">
          <SegmentedControl
            label={t('common.status')}
            values={STATUSES}
            getLabel={(name) => t(`reports.statuses.${name}`)}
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
              title={t('reports.emptyTitle')}
              message={t('reports.emptyMessage')}
            />
          }
        >
          {({ reports }) => (
            <div className="divide-y">
              {reports.map((report) => (
                <ReportItem key={report.id} report={report} />
              ))}
            </div>
          )}
        </PagedView>
      </div>
    </Page>
  );
}
