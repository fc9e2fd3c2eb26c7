import QueuePage from '../../components/QueuePage';
import { useDeletionRequests } from '../../hooks/useDeletionRequests';
import { useFilters } from '../../hooks/useFilters';
import DeletionRequestTable from './DeletionRequestTable';

const STATUSES = ['pending', 'done'];

export default function DeletionRequestsPage() {
  const {
    filters: { status = 'pending' },
    page,
  } = useFilters();
  const query = useDeletionRequests({ status, page });
  return (
    <QueuePage textKey="deletionRequests" statuses={STATUSES} status={status} query={query}>
      {({ deletionRequests }) => (
        <DeletionRequestTable requests={deletionRequests} nowMs={query.dataUpdatedAt} />
      )}
    </QueuePage>
  );
}
