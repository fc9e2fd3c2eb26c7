import { useForm } from 'react-hook-form';
import { useFormMutation } from '../../hooks/useFormMutation';

/** Creates a form that passes its values to `mutation`. */
export function useAuthForm(mutation, defaultValues, { onSuccess } = {}) {
  const form = useForm({ defaultValues });
  const submission = useFormMutation(form, mutation);
  const onSubmit = form.handleSubmit((values) =>
    submission.submitValues(values, { onSuccess: () => onSuccess?.(values) }),
  );
  return { form, submission, onSubmit };
}
