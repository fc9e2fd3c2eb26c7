import { BookOpenIcon, UploadIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import DayFilter from '../../components/DayFilter';
import DialogButton from '../../components/dialogs/DialogButton';
import EmptyView from '../../components/EmptyView';
import FilterSelect from '../../components/FilterSelect';
import NoResultsView from '../../components/NoResultsView';
import Page from '../../components/Page';
import SearchBox from '../../components/SearchBox';
import { useParticipations } from '../../hooks/useCircles';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useFilters } from '../../hooks/useFilters';
import CircleImportDialog from './CircleImportDialog';
import ParticipationTable from './ParticipationTable';

const STATUS_PARAMETERS = {
  published: { published: true, withdrawn: false },
  unpublished: { published: false, withdrawn: false },
  unplaced: { placed: false, withdrawn: false },
  withdrawn: { withdrawn: true },
};

export default function CirclesPage() {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  const { filters, page, hasFilters, updateFilters, setPage, clearFilters } = useFilters();
  const query = useParticipations(event.id, {
    query: filters.query,
    day: filters.day,
    ...STATUS_PARAMETERS[filters.status],
    page,
  });

  const importButton = (
    <DialogButton
      variant="primary"
      icon={UploadIcon}
      renderDialog={(closeDialog) => <CircleImportDialog onClose={closeDialog} />}
    >
      {t('circles.import')}
    </DialogButton>
  );
  const emptyView = hasFilters ? (
    <NoResultsView query={filters.query} onClear={clearFilters} />
  ) : (
    <EmptyView icon={BookOpenIcon} title={t('circles.emptyTitle')} message={t('circles.emptyMessage')} />
  );

  return (
    <Page title={t('circles.title')} description={t('circles.description')} actions={importButton}>
      <div className="card">
        <div className="toolbar">
          <SearchBox
            label={t('circles.search')}
            value={filters.query}
            onChange={(text) => updateFilters({ query: text })}
          />
          <FilterSelect
            label={t('common.status')}
            emptyLabel={t('common.allStatuses')}
            values={Object.keys(STATUS_PARAMETERS)}
            getLabel={(status) => t(`circles.statuses.${status}`)}
            value={filters.status}
            onChange={(status) => updateFilters({ status })}
          />
          <DayFilter value={filters.day} onChange={(day) => updateFilters({ day })} />
        </div>
        <ParticipationTable query={query} page={page} onPageChange={setPage} emptyView={emptyView} />
      </div>
    </Page>
  );
}
