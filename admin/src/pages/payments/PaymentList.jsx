import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApplicationBadges from '../../components/applications/ApplicationBadges';
import ApplicationTable from '../../components/applications/ApplicationTable';
import PaymentButtons from '../../components/applications/PaymentButtons';
import FilterSelect from '../../components/FilterSelect';
import NoResultsView from '../../components/NoResultsView';
import SearchBox from '../../components/SearchBox';
import { useApplications } from '../../hooks/useApplications';
import { useCurrentEvent } from '../../hooks/useEvents';
import { isRefundDueToErasedApplicant } from '../../utils/applications';

/**
 * A searchable list of applications with their payment actions. `paymentSelect` has the `label`, `values` and
 * optional `emptyLabel` of the select that changes the `payment` filter.
 */
export default function PaymentList({ initialFilters, paymentSelect, amountColumn, emptyView }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({ ...initialFilters, page: 1 });
  const updateFilters = (changes) => setFilters({ ...filters, page: 1, ...changes });
  const query = useApplications(useCurrentEvent().id, filters);

  function clearFilters() {
    // A select without `emptyLabel` always has a value.
    updateFilters({ query: '', payment: paymentSelect.emptyLabel ? undefined : filters.payment });
  }

  const columns = [
    { header: t('applications.reference'), renderCell: ({ paymentRef }) => paymentRef ?? '–' },
    {
      header: amountColumn.header,
      isNumeric: true,
      renderCell: (application) => amountColumn.renderCell(application, filters.payment),
    },
    {
      header: t('common.status'),
      renderCell: (application) => (
        <>
          <ApplicationBadges application={application} />
          {isRefundDueToErasedApplicant(application) && (
            <p className="caption mt-1">{t('payments.returnThroughBank')}</p>
          )}
        </>
      ),
    },
    {
      renderCell: (application) => (
        <div className="flex justify-end gap-1 max-xl:flex-wrap">
          <PaymentButtons isSmall application={application} />
        </div>
      ),
    },
  ];
  return (
    <>
      <div className="toolbar">
        <SearchBox
          label={t('applications.search')}
          value={filters.query}
          onChange={(text) => updateFilters({ query: text })}
        />
        <FilterSelect
          {...paymentSelect}
          getLabel={(state) => t(`applications.payments.${state}`)}
          value={filters.payment}
          onChange={(payment) => updateFilters({ payment: payment || undefined })}
        />
      </div>
      <ApplicationTable
        query={query}
        columns={columns}
        page={filters.page}
        onPageChange={(page) => updateFilters({ page })}
        emptyView={filters.query ? <NoResultsView query={filters.query} onClear={clearFilters} /> : emptyView}
      />
    </>
  );
}
