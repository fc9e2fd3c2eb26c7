import { formatYen } from '@meguri/common/yen';
import { Undo2Icon, UploadIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import DialogButton from '../../components/dialogs/DialogButton';
import FeeStatCards from '../../components/FeeStatCards';
import Page from '../../components/Page';
import SegmentedControl from '../../components/SegmentedControl';
import StatCard from '../../components/StatCard';
import { useCurrentEvent, useOverview } from '../../hooks/useEvents';
import { useFilters } from '../../hooks/useFilters';
import DepositList from './DepositList';
import RefundList from './RefundList';
import StatementImportDialog from './StatementImportDialog';
import UnpaidList from './UnpaidList';

const VIEWS = { deposits: DepositList, unpaid: UnpaidList, refunds: RefundList };

export default function PaymentsPage() {
  const { t } = useTranslation();
  const { data: overview } = useOverview(useCurrentEvent().id);
  const { filters, updateFilters } = useFilters();
  const view = Object.hasOwn(VIEWS, filters.view) ? filters.view : 'deposits';
  const List = VIEWS[view];

  const importButton = (
    <DialogButton
      variant="primary"
      icon={UploadIcon}
      renderDialog={(closeDialog) => <StatementImportDialog onClose={closeDialog} />}
    >
      {t('payments.import')}
    </DialogButton>
  );
  return (
    <Page title={t('payments.title')} description={t('payments.description')} actions={importButton}>
      {overview && (
        <div className="grid grid-cols-2 gap-4 max-md:*:last:col-span-2 md:grid-cols-3">
          <FeeStatCards overview={overview} />
          <StatCard
            icon={Undo2Icon}
            label={t('payments.refundsDue')}
            value={formatYen(overview.fees.refundDueYen)}
            caption={t('payments.refundCount', { count: overview.fees.refundDueCount })}
          />
        </div>
      )}
      <SegmentedControl
        label={t('payments.view')}
        values={Object.keys(VIEWS)}
        getLabel={(name) => t(`payments.views.${name}`)}
        value={view}
        onChange={(name) => updateFilters({ view: name })}
      />
      <div className="card -mt-2">
        <List />
      </div>
    </Page>
  );
}
