import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { useApiForm } from '../../hooks/useApiForm';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import Form from '../forms/Form';
import Dialog from './Dialog';
import DialogActions from './DialogActions';

/** A form in a dialog. It submits with `sendRequest(api, values)` and asks before it discards changes. */
export default function FormDialog({
  defaultValues,
  sendRequest,
  submitLabel,
  successMessage,
  onSuccess,
  onClose,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const formId = useId();
  const { form, submitForm, isPending, error } = useApiForm({
    defaultValues,
    sendRequest,
    onSuccess: (result) => {
      toast.success(successMessage ?? t('common.saved'));
      onClose();
      onSuccess?.(result);
    },
  });
  // `onSuccess` runs while `isPending`, and may navigate.
  const { requestClose, discardPrompt } = useDiscardPrompt(form.formState.isDirty && !isPending, onClose);

  const footer = (
    <DialogActions type="submit" form={formId} error={error} isLoading={isPending} onCancel={requestClose}>
      {submitLabel ?? t('common.save')}
    </DialogActions>
  );
  return (
    <Dialog {...dialogProps} footer={footer} isBusy={isPending} onClose={requestClose}>
      <Form id={formId} form={form} onSubmit={submitForm}>
        {children}
      </Form>
      {discardPrompt}
    </Dialog>
  );
}
