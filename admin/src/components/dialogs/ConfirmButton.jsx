import { useTranslation } from 'react-i18next';
import { useDialogMutation } from '../../hooks/useDialogMutation';
import Dialog from './Dialog';
import DialogActions from './DialogActions';
import DialogButton from './DialogButton';

function ConfirmDialog({ getText, isDestructive, sendRequest, onSuccess, onClose }) {
  const { mutate, isPending, error } = useDialogMutation(sendRequest, {
    successMessage: getText('success'),
    onSuccess,
    onClose,
  });
  const footer = (
    <DialogActions
      variant={isDestructive ? 'danger' : 'primary'}
      error={error}
      isLoading={isPending}
      onCancel={onClose}
      onClick={() => mutate()}
    >
      {getText('action')}
    </DialogActions>
  );
  return (
    <Dialog
      size="small"
      title={getText('title')}
      description={getText('message')}
      footer={footer}
      isBusy={isPending}
      onClose={onClose}
    />
  );
}

/**
 * A button that asks for confirmation before it calls `sendRequest(api)`.
 * `textKey` names a translation group with `action`, `title`, `message` and `success`, which take `textValues`.
 */
export default function ConfirmButton({
  textKey,
  textValues,
  isDestructive,
  sendRequest,
  onSuccess,
  ...buttonProps
}) {
  const { t } = useTranslation();
  const getText = (name) => t(`${textKey}.${name}`, textValues);
  return (
    <DialogButton
      {...buttonProps}
      renderDialog={(closeDialog) => (
        <ConfirmDialog
          getText={getText}
          isDestructive={isDestructive}
          sendRequest={sendRequest}
          onSuccess={onSuccess}
          onClose={closeDialog}
        />
      )}
    >
      {getText('action')}
    </DialogButton>
  );
}
