import { formatYen } from '@meguri/common/yen';
import { InboxIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import ApplicationBadges from '../../components/applications/ApplicationBadges';
import ApplicationTable from '../../components/applications/ApplicationTable';
import Button from '../../components/Button';
import EmptyView from '../../components/EmptyView';
import NoResultsView from '../../components/NoResultsView';
import Page from '../../components/Page';
import { useApplications } from '../../hooks/useApplications';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useFilters } from '../../hooks/useFilters';
import { useFormat } from '../../hooks/useFormat';
import ApplicationFilters from './ApplicationFilters';
import ExportButton from './ExportButton';
import SelectionBar from './SelectionBar';
import { createSelectionColumn } from './selectionColumn';
import { useApplicationSelection } from './useApplicationSelection';

export default function ApplicationsPage() {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const { formatDays, formatTimestamp } = useFormat(event.timeZone);
  const { filters, page, hasFilters, updateFilters, setPage, clearFilters } = useFilters();
  const query = useApplications(event.id, { ...filters, page });
  const selection = useApplicationSelection(event.id, query.dataUpdatedAt);

  const columns = [
    {
      header: t('applications.request'),
      renderCell: ({ spaceType, days }) => (
        <>
          {t(`applications.spaceTypes.${spaceType}`)}
          <p className="caption">{formatDays(days)}</p>
        </>
      ),
    },
    { header: t('applications.fee'), isNumeric: true, renderCell: ({ feeYen }) => formatYen(feeYen) },
    {
      header: t('common.status'),
      renderCell: (application) => <ApplicationBadges application={application} />,
    },
    { header: t('applications.submittedAt'), renderCell: ({ submittedAt }) => formatTimestamp(submittedAt) },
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
        />
      </div>
      {selection.applications.length > 0 && <SelectionBar selection={selection} filters={filters} />}
    </Page>
  );
}
