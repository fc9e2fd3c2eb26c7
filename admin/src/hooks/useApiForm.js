import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { useApiMutation } from './useApiMutation';

export const IMAGE_UPLOAD_KEY = ['imageUpload'];

/**
 * A form that submits with `sendRequest(api, values)`. A refusal that names one of its text fields is shown at
 * that field, and any other failure is returned as `error`.
 */
export function useApiForm({ sendRequest, onSuccess, ...formOptions }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const form = useForm(formOptions);
  const isFieldError = ({ field }) => Boolean(field) && typeof form.getValues(field) === 'string';
  const { mutate, isPending, error } = useApiMutation(sendRequest, {
    onSuccess,
    onError: (failure) => {
      // The refresh that follows unmounts the form of a removed record, and an error in it.
      if (failure.isNotFound) toast.error(failure.message);
      if (isFieldError(failure))
        form.setError(failure.field, { message: failure.message }, { shouldFocus: true });
    },
  });

  function submitForm(submitEvent) {
    submitEvent.preventDefault();
    // This check precedes validation, because a field has no value until its upload ends.
    const isUploading = queryClient.isMutating({ mutationKey: IMAGE_UPLOAD_KEY }) > 0;
    if (isUploading) toast.info(t('images.stillUploading'));
    else if (!isPending) form.handleSubmit((values) => mutate(values))();
  }

  return { form, isPending, error: error && !isFieldError(error) ? error : null, submitForm };
}
