import { formatYen } from '@meguri/common/yen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import Dialog from '../../components/dialogs/Dialog';
import DialogActions from '../../components/dialogs/DialogActions';
import Checkbox from '../../components/forms/Checkbox';
import Notice from '../../components/Notice';
import { useApiMutation } from '../../hooks/useApiMutation';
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
  const [selected, setSelected] = useState(deposit.application);
  const [isAdditional, setIsAdditional] = useState(false);
  const { mutate, isPending, error } = useApiMutation(
    (api) => matchStatementRow(api, deposit.id, { applicationId: selected.id, additional: isAdditional }),
    {
      onSuccess: () => {
        toast.success(t('deposits.matched'));
        onClose();
      },
    },
  );

  function selectApplication(application) {
    setSelected(application);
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
      onClose={onClose}
    >
      <ApplicationPicker referenced={deposit.application} selected={selected} onSelect={selectApplication} />
    </Dialog>
  );
}
