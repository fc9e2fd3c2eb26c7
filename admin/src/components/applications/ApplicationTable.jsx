import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinCaption } from '../../utils/text';
import CircleCell from '../CircleCell';
import PagedView from '../PagedView';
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
  onDecided,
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
      <PagedView query={query} page={page} onPageChange={onPageChange} emptyView={emptyView}>
        {({ applications }) => (
          <Table
            label={t('applications.title')}
            columns={[...leadingColumns, circleColumn, ...columns]}
            rows={applications}
          />
        )}
      </PagedView>
      {openApplicationId && (
        <ApplicationDialog
          applicationId={openApplicationId}
          onDecided={onDecided}
          onClose={() => setOpenApplicationId(null)}
        />
      )}
    </>
  );
}
