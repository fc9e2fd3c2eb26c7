import { clsx } from 'clsx';
import { useState } from 'react';
import { toast } from 'sonner';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useDryRun } from '../../hooks/useDryRun';
import ErrorNotice from '../ErrorNotice';
import Checkbox from '../forms/Checkbox';
import Skeleton from '../Skeleton';
import Dialog from './Dialog';
import DialogActions from './DialogActions';

/**
 * Previews a change with a dry run, then applies it. If the result would differ by then, the server refuses it and
 * the dialog shows a new preview.
 * @param {object} props
 * @param {unknown} props.input What the result depends on. A new value repeats the dry run; null means incomplete.
 * @param {(api: import('axios').AxiosInstance, params: object, isConfirmed: boolean) => Promise<{planDigest: string}>} props.sendRequest
 *   `params` are the query parameters that select the dry run, or the previewed plan.
 * @param {(report: object) => import('react').ReactNode} props.renderReport
 * @param {(report: object) => string | false} [props.getConfirmation] The label of a checkbox that must be checked first.
 * @param {(report: object) => boolean} [props.canApply]
 * @param {import('react').ReactNode} [props.placeholder] Shown in place of the report while `input` is null.
 */
export default function DryRunDialog({
  input,
  sendRequest,
  renderReport,
  getConfirmation,
  canApply = () => true,
  placeholder,
  submitLabel,
  successMessage,
  isDestructive,
  isDirty,
  onClose,
  children,
  ...dialogProps
}) {
  const dryRun = useDryRun(input, (api) => sendRequest(api, { dryRun: true }, false));
  const report = dryRun.data;
  const confirmation = report && getConfirmation?.(report);
  const [confirmedReport, setConfirmedReport] = useState(null);
  const isConfirmed = confirmedReport === report;
  const { requestClose, discardPrompt } = useDiscardPrompt(isDirty, onClose);

  const applyChange = (api) => sendRequest(api, { expectedPlanDigest: report.planDigest }, isConfirmed);
  const { mutate, isPending, error } = useApiMutation(applyChange, {
    onSuccess: () => {
      toast.success(successMessage);
      onClose();
    },
    // The data can have changed since the dry run.
    onError: () => dryRun.refetch(),
  });

  const isReady = report && !dryRun.isFetching && canApply(report) && (!confirmation || isConfirmed);
  const footer = (
    <>
      {confirmation && (
        <Checkbox
          label={confirmation}
          checked={isConfirmed}
          onChange={() => setConfirmedReport(isConfirmed ? null : report)}
          className="mr-auto text-danger"
        />
      )}
      <DialogActions
        variant={isDestructive ? 'danger' : 'primary'}
        error={error}
        disabled={!isReady}
        isLoading={isPending}
        onCancel={requestClose}
        onClick={() => mutate()}
      >
        {submitLabel}
      </DialogActions>
    </>
  );

  return (
    <Dialog {...dialogProps} footer={footer} isBusy={isPending} onClose={requestClose}>
      <div
        className={clsx(
          'grid grid-cols-1 gap-x-6 gap-y-4',
          dialogProps.size === 'wide' && 'lg:grid-cols-[23rem_minmax(0,1fr)]',
        )}
      >
        {children}
        <div
          aria-busy={dryRun.isFetching}
          className="space-y-4 transition-opacity empty:hidden aria-busy:opacity-50"
        >
          {input === null && placeholder}
          {dryRun.isFetching && !report && <Skeleton count={2} />}
          <ErrorNotice error={dryRun.error} onRetry={dryRun.refetch} />
          {report && renderReport(report)}
        </div>
      </div>
      {discardPrompt}
    </Dialog>
  );
}
