import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinCaption } from '../../utils/text';
import CircleCell from '../CircleCell';
import Pagination from '../Pagination';
import QueryView from '../QueryView';
import Table from '../Table';
import ApplicationDialog from './ApplicationDialog';

/**
 * One page of applications. The circle's column comes after `leadingColumns`, and opens the application.
 * The dialog belongs to the table, not to a row, because an action in it can remove the row from the page.
 */
export default function ApplicationTable({
  query,
  leadingColumns = [],
  columns,
  emptyView,
  page,
  onPageChange,
}) {
  const { t } = useTranslation();
  const [openApplicationId, setOpenApplicationId] = useState(null);
  const circleColumn = {
    header: t('common.circle'),
    canWrap: true,
    render: ({ id, cutUrl, snapshot, genre }) => (
      <CircleCell
        cutUrl={cutUrl}
        name={snapshot.name || t('common.erased')}
        caption={joinCaption(snapshot.repName, genre)}
        onClick={() => setOpenApplicationId(id)}
      />
    ),
  };

  return (
    <>
      <QueryView query={query}>
        {({ applications, totalCount }) =>
          totalCount === 0 ? (
            emptyView
          ) : (
            <>
              <Table
                label={t('applications.title')}
                columns={[...leadingColumns, circleColumn, ...columns]}
                rows={applications}
              />
              <Pagination page={page} totalCount={totalCount} onChange={onPageChange} />
            </>
          )
        }
      </QueryView>
      {openApplicationId && (
        <ApplicationDialog applicationId={openApplicationId} onClose={() => setOpenApplicationId(null)} />
      )}
    </>
  );
}
