import { useEffect, useRef } from 'react';

/**
 * Connects a mutation to a react-hook-form `form`. A refusal that names one of the form's fields becomes that
 * field's error and focuses it. Any other failure is returned as `error`.
 */
export function useFormMutation(form, mutation) {
  // `mutation.isPending` changes only at the next render, which a second tap can precede.
  const isSubmittingRef = useRef(false);
  const refusedField = mutation.error?.field;

  // The focus must follow the render that enables input again: React Native ignores a second `focus()` call.
  useEffect(() => {
    if (refusedField) form.setFocus(refusedField);
  }, [form, refusedField]);

  function isFieldError(error) {
    return Boolean(error?.field) && form.getValues(error.field) !== undefined;
  }

  /** Does nothing while a request is pending. */
  async function submitValues(variables, { onSuccess, onFieldError } = {}) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await mutation.mutateAsync(variables, { onSuccess });
    } catch (error) {
      if (!isFieldError(error)) return;
      form.setError(error.field, { type: 'server', message: error.message });
      onFieldError?.(error.field);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return {
    submitValues,
    isPending: mutation.isPending,
    error: isFieldError(mutation.error) ? null : mutation.error,
  };
}
