import { formatYen } from '@meguri/common/yen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import ApplicationBadges from '../../components/applications/ApplicationBadges';
import Dialog from '../../components/dialogs/Dialog';
import DialogActions from '../../components/dialogs/DialogActions';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import SearchBox from '../../components/SearchBox';
import Skeleton from '../../components/Skeleton';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApplications } from '../../hooks/useApplications';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useFormat } from '../../hooks/useFormat';
import { matchStatementRow } from '../../services/statements';
import { joinCaption } from '../../utils/text';

function getMatchWarning({ amountYen }, { status, feeYen }, t) {
  const amounts = { amount: formatYen(amountYen), fee: formatYen(feeYen) };
  if (status === 'cancelled') return t('deposits.matchesCancelled');
  if (status !== 'submitted_unpaid') return t('deposits.matchesPaid');
  return feeYen === amountYen ? null : t('deposits.amountDiffers', amounts);
}

function ApplicationOption({ name, caption, feeYen, badges, ...inputProps }) {
  return (
    <label className="flex cursor-pointer flex-wrap items-center gap-3 rounded-xl border px-4 py-2.5 has-checked:border-action has-checked:bg-tint/40">
      <input type="radio" name="application" {...inputProps} />
      <span className="min-w-0 flex-1 basis-32 wrap-anywhere">
        <strong className="block font-semibold">{name}</strong>
        <span className="caption">{caption}</span>
      </span>
      {badges}
      <span className="font-display font-semibold">{formatYen(feeYen)}</span>
    </label>
  );
}

/** @param {{deposit: import('@meguri/common/schema').StatementRow, onClose: () => void}} props */
export default function DepositMatchDialog({ deposit, onClose }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  // The deposit's reference can name an application to another of the organizer's events.
  const referenced = deposit.application;
  const [selected, setSelected] = useState(referenced);
  const [searchText, setSearchText] = useState('');
  const query = useApplications(
    useCurrentEvent().id,
    searchText ? { query: searchText } : { status: 'submitted_unpaid' },
  );
  const { mutate, isPending, error } = useApiMutation(
    (api) => matchStatementRow(api, deposit.id, selected.id),
    {
      onSuccess: () => {
        toast.success(t('deposits.matched'));
        onClose();
      },
    },
  );

  function changeQuery(text) {
    setSearchText(text);
    setSelected(referenced);
  }

  function renderOption(application, name, caption) {
    return (
      <ApplicationOption
        key={application.id}
        name={name}
        caption={caption}
        feeYen={application.feeYen}
        badges={<ApplicationBadges application={application} />}
        checked={selected?.id === application.id}
        onChange={() => setSelected(application)}
      />
    );
  }

  const warning = selected && getMatchWarning(deposit, selected, t);
  const footer = (
    <>
      {warning && (
        <div className="w-full">
          <Notice tone="warning">{warning}</Notice>
        </div>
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
      <SearchBox label={t('applications.search')} value={searchText} onChange={changeQuery} />
      <div role="radiogroup" aria-label={t('applications.title')} className="space-y-2">
        {referenced && renderOption(referenced, referenced.circleName, referenced.eventName)}
        <QueryView query={query} skeleton={<Skeleton count={3} />}>
          {({ applications }) =>
            applications.length === 0 ? (
              <Notice>{t('deposits.noCandidates')}</Notice>
            ) : (
              applications
                .filter(({ id }) => id !== referenced?.id)
                .map((application) => {
                  const { name, repName, repNameKana } = application.snapshot;
                  return renderOption(
                    application,
                    name,
                    joinCaption(repName, repNameKana, application.paymentRef),
                  );
                })
            )
          }
        </QueryView>
      </div>
    </Dialog>
  );
}
