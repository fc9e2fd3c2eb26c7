import QueuePage from '../../components/QueuePage';
import { useFilters } from '../../hooks/useFilters';
import { useReports } from '../../hooks/useReports';
import ReportItem from './ReportItem';

const STATUSES = ['open', 'taken_down', 'dismissed'];

export default function ReportsPage() {
  const {
    filters: { status = 'open' },
    page,
  } = useFilters();
  const query = useReports({ status, page });
  return (
    <QueuePage textKey="reports" statuses={STATUSES} status={status} query={query}>
      {({ reports }) => (
        <div className="divide-y">
          {reports.map((report) => (
            <ReportItem key={report.id} report={report} />
          ))}
        </div>
      )}
    </QueuePage>
  );
}
