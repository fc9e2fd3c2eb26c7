import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApplicationBadges from '../../components/applications/ApplicationBadges';
import ApplicationTable from '../../components/applications/ApplicationTable';
import PaymentButtons from '../../components/applications/PaymentButtons';
import NoResultsView from '../../components/NoResultsView';
import SearchBox from '../../components/SearchBox';
import { useApplications } from '../../hooks/useApplications';
import { useCurrentEvent } from '../../hooks/useEvents';
import { isApplicantErased } from '../../utils/applications';

/** A searchable list of the applications that match `filters`, with their payment actions. */
export default function PaymentList({ filters, amountColumn, emptyView, children }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [page, setPage] = useState(1);
  const query = useApplications(useCurrentEvent().id, { ...filters, query: searchText, page });

  function changeSearchText(text) {
    setSearchText(text);
    setPage(1);
  }

  const columns = [
    { header: t('applications.reference'), renderCell: ({ paymentRef }) => paymentRef ?? '–' },
    { ...amountColumn, isNumeric: true },
    {
      header: t('common.status'),
      renderCell: (application) => (
        <>
          <ApplicationBadges application={application} />
          {application.refundStatus === 'due' && isApplicantErased(application) && (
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
        <SearchBox label={t('applications.search')} value={searchText} onChange={changeSearchText} />
        {children}
      </div>
      <ApplicationTable
        query={query}
        columns={columns}
        page={page}
        onPageChange={setPage}
        emptyView={
          searchText ? <NoResultsView query={searchText} onClear={() => changeSearchText('')} /> : emptyView
        }
      />
    </>
  );
}
