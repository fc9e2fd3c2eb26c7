import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCircleName } from '../../utils/applications';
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
}) {
  const { t } = useTranslation();
  const [openApplicationId, setOpenApplicationId] = useState(null);
  const circleColumn = {
    header: t('common.circle'),
    canWrap: true,
    renderCell: (application) => (
      <CircleCell
        cutUrl={application.cutUrl}
        name={getCircleName(application, t)}
        caption={joinCaption(application.snapshot.repName, application.genre)}
        onClick={() => setOpenApplicationId(application.id)}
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
        <ApplicationDialog applicationId={openApplicationId} onClose={() => setOpenApplicationId(null)} />
      )}
    </>
  );
}
