import { useRef } from 'react';

/**
 * Connects a mutation to a react-hook-form `form`. A refusal that names one of the form's fields becomes that
 * field's error. Any other failure is returned as `error`. `submitValues` does nothing while a request is pending.
 */
export function useFormMutation(form, mutation) {
  // `mutation.isPending` changes only at the next render, which a second tap can precede.
  const isPendingRef = useRef(false);

  function isFieldError(error) {
    return Boolean(error?.field) && form.getValues(error.field) !== undefined;
  }

  async function submitValues(variables, { onSuccess, onFieldError } = {}) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    try {
      await mutation.mutateAsync(variables, { onSuccess });
    } catch (error) {
      if (!isFieldError(error)) return;
      form.setError(error.field, { type: 'server', message: error.message }, { shouldFocus: true });
      onFieldError?.(error.field);
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    submitValues,
    isPending: mutation.isPending,
    error: isFieldError(mutation.error) ? null : mutation.error,
  };
}
