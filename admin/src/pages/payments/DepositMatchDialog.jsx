import { formatYen } from '@meguri/common/yen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/dialogs/Dialog';
import DialogActions from '../../components/dialogs/DialogActions';
import Checkbox from '../../components/forms/Checkbox';
import Notice from '../../components/Notice';
import { useApplications } from '../../hooks/useApplications';
import { useDialogMutation } from '../../hooks/useDialogMutation';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useFormat } from '../../hooks/useFormat';
import { matchStatementRow } from '../../services/statements';
import { predictMatch } from '../../utils/applications';
import { joinCaption } from '../../utils/text';
import ApplicationPicker from './ApplicationPicker';

function MatchOutcome({ deposit, application, isAdditional, onAdditionalChange }) {
  const { t } = useTranslation();
  const { outcome, amountYen } = predictMatch(deposit.amountYen, application, isAdditional);
  return (
    <div className="w-full space-y-2">
      {application.manuallyConfirmedYen > 0 && (
        <Checkbox
          label={t('deposits.additional', { amount: formatYen(application.manuallyConfirmedYen) })}
          checked={isAdditional}
          onChange={({ target }) => onAdditionalChange(target.checked)}
        />
      )}
      <Notice tone={amountYen > 0 ? 'warning' : 'info'}>
        {t(`deposits.outcomes.${outcome}`, { amount: formatYen(amountYen) })}
      </Notice>
    </div>
  );
}

/** @param {{deposit: import('@meguri/common/schema').StatementRow, onClose: () => void}} props */
export default function DepositMatchDialog({ deposit, onClose }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState(deposit.application?.id);
  const [isAdditional, setIsAdditional] = useState(false);
  const filters = searchText ? { query: searchText } : { status: 'submitted_unpaid' };
  const query = useApplications(useCurrentEvent().id, filters);
  const candidates = [deposit.application, ...(query.data?.applications ?? [])].filter(Boolean);
  const selected = candidates.find(({ id }) => id === selectedId);
  const { mutate, isPending, error } = useDialogMutation(
    (api) => matchStatementRow(api, deposit.id, { applicationId: selectedId, additional: isAdditional }),
    { successMessage: t('deposits.matched'), onClose },
  );

  function selectApplication(applicationId) {
    setSelectedId(applicationId);
    setIsAdditional(false);
  }

  const footer = (
    <>
      {selected && (
        <MatchOutcome
          deposit={deposit}
          application={selected}
          isAdditional={isAdditional}
          onAdditionalChange={setIsAdditional}
        />
      )}
      <DialogActions
        error={error}
        disabled={!selected}
        isLoading={isPending}
        onCancel={onClose}
        onClick={() => mutate()}
      >
        {t('deposits.match')}
      </DialogActions>
    </>
  );
  return (
    <Dialog
      title={t('deposits.matchTitle')}
      description={joinCaption(
        deposit.payer,
        formatYen(deposit.amountYen),
        formatCalendarDate(deposit.depositDate),
      )}
      footer={footer}
      isBusy={isPending}
      onClose={onClose}
    >
      <ApplicationPicker
        query={query}
        referenced={deposit.application}
        searchText={searchText}
        selectedId={selectedId}
        onSearch={setSearchText}
        onSelect={selectApplication}
      />
    </Dialog>
  );
}
