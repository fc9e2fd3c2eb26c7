import { formatYen } from '@meguri/common/yen';
import { CircleCheckIcon } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmButton from '../../components/dialogs/ConfirmButton';
import DialogButton from '../../components/dialogs/DialogButton';
import EmptyView from '../../components/EmptyView';
import FilterSelect from '../../components/FilterSelect';
import PagedView from '../../components/PagedView';
import Table from '../../components/Table';
import { useStatementRows } from '../../hooks/useStatementRows';
import { dismissStatementRow } from '../../services/statements';
import { joinCaption } from '../../utils/text';
import DepositMatchDialog from './DepositMatchDialog';
import { useDepositColumns } from './useDepositColumns';

const STATUSES = ['review', 'confirmed', 'matched', 'dismissed'];

function DepositActions({ deposit }) {
  const { t } = useTranslation();
  const { id, status, payer, amountYen } = deposit;
  if (status !== 'review' && status !== 'dismissed') return null;
  return (
    <div className="flex justify-end gap-1 max-xl:flex-wrap">
      {status === 'review' && (
        <ConfirmButton
          isSmall
          variant="plain"
          textKey="deposits.dismiss"
          textValues={{ deposit: joinCaption(payer, formatYen(amountYen)) }}
          sendRequest={(api) => dismissStatementRow(api, id)}
        />
      )}
      <DialogButton
        isSmall
        renderDialog={(closeDialog) => <DepositMatchDialog deposit={deposit} onClose={closeDialog} />}
      >
        {t('deposits.match')}
      </DialogButton>
    </div>
  );
}

export default function DepositList() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState({ status: 'review', page: 1 });
  const query = useStatementRows(filters);
  const columns = [...useDepositColumns(), { renderCell: (deposit) => <DepositActions deposit={deposit} /> }];
  const emptyTitle = filters.status === 'review' ? t('deposits.noReviewTitle') : t('deposits.emptyTitle');

  return (
    <>
      <div className="toolbar">
        <p className="flex-1 basis-56 text-text-secondary">{t('deposits.scope')}</p>
        <FilterSelect
          label={t('common.status')}
          values={STATUSES}
          getLabel={(status) => t(`deposits.statuses.${status}`)}
          value={filters.status}
          onChange={(status) => setFilters({ status, page: 1 })}
        />
      </div>
      <PagedView
        query={query}
        page={filters.page}
        onPageChange={(page) => setFilters({ ...filters, page })}
        emptyView={
          <EmptyView icon={CircleCheckIcon} title={emptyTitle} message={t('deposits.emptyMessage')} />
        }
      >
        {({ rows }) => <Table label={t('payments.views.deposits')} columns={columns} rows={rows} />}
      </PagedView>
    </>
  );
}
