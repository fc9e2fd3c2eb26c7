import { toast } from 'sonner';
import { useApiMutation } from './useApiMutation';

/** The change that a dialog confirms. Success or stale data closes the dialog, with a toast that says which. */
export function useDialogMutation(sendRequest, { successMessage, onSuccess, onClose }) {
  return useApiMutation(sendRequest, {
    onSuccess: () => {
      toast.success(successMessage);
      onClose();
      onSuccess?.();
    },
    onError: (error) => {
      // The refresh that follows can unmount the dialog, and an error in it.
      if (!error.isConflict && !error.isNotFound) return;
      toast.error(error.message);
      onClose();
    },
  });
}
