import { getErrorMessage } from '@meguri/common/errorMessages';
import { formatYen } from '@meguri/common/yen';
import { useMutation } from '@tanstack/react-query';
import { DownloadIcon, InboxIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import ApplicationBadges from '../../components/applications/ApplicationBadges';
import ApplicationTable from '../../components/applications/ApplicationTable';
import Button from '../../components/Button';
import EmptyView from '../../components/EmptyView';
import NoResultsView from '../../components/NoResultsView';
import Page from '../../components/Page';
import { useApi } from '../../context/SessionContext';
import { useApplications } from '../../hooks/useApplications';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useFilters } from '../../hooks/useFilters';
import { useFormat } from '../../hooks/useFormat';
import { exportApplications } from '../../services/applications';
import { downloadBlob } from '../../utils/download';
import ApplicationFilters from './ApplicationFilters';
import SelectionBar from './SelectionBar';
import { createSelectionColumn, useApplicationSelection } from './useApplicationSelection';

function ExportButton({ filters }) {
  const { t } = useTranslation();
  const api = useApi();
  const event = useCurrentEvent();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportApplications(api, event.id, filters),
    onSuccess: (blob) => downloadBlob(blob, `applications-${event.startDate}.csv`),
    onError: (error) => toast.error(getErrorMessage(error, t)),
  });
  return (
    <Button icon={DownloadIcon} isLoading={isPending} onClick={() => mutate()}>
      {t('applications.export')}
    </Button>
  );
}

export default function ApplicationsPage() {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const { formatDays, formatTimestamp } = useFormat(event.timeZone);
  const { filters, page, hasFilters, updateFilters, setPage, clearFilters } = useFilters();
  const query = useApplications(event.id, { ...filters, page });
  const selection = useApplicationSelection();

  const columns = [
    {
      header: t('applications.request'),
      render: ({ spaceType, days }) => (
        <>
          {t(`applications.spaceTypes.${spaceType}`)}
          <p className="caption">{formatDays(days)}</p>
        </>
      ),
    },
    { header: t('applications.fee'), isNumeric: true, render: ({ feeYen }) => formatYen(feeYen) },
    { header: t('common.status'), render: (application) => <ApplicationBadges application={application} /> },
    { header: t('applications.submittedAt'), render: ({ submittedAt }) => formatTimestamp(submittedAt) },
  ];
  const emptyView = hasFilters ? (
    <NoResultsView query={filters.query} onClear={clearFilters} />
  ) : (
    <EmptyView icon={InboxIcon} title={t('applications.emptyTitle')} message={t('applications.emptyMessage')}>
      <Button to="../settings">{t('applications.checkSettings')}</Button>
    </EmptyView>
  );

  return (
    <Page
      title={t('applications.title')}
      description={t('applications.description')}
      actions={<ExportButton filters={filters} />}
    >
      <div className="card">
        <ApplicationFilters filters={filters} onChange={updateFilters} />
        <ApplicationTable
          query={query}
          leadingColumns={[createSelectionColumn(selection, query.data?.applications ?? [], t)]}
          columns={columns}
          emptyView={emptyView}
          page={page}
          onPageChange={setPage}
          onDecided={(application) => selection.setSelected([application], false)}
        />
      </div>
      {selection.applications.length > 0 && <SelectionBar selection={selection} filters={filters} />}
    </Page>
  );
}
