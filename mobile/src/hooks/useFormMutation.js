import { Mutex } from 'async-mutex';
import { useState } from 'react';

/**
 * Connects a mutation to a react-hook-form `form`. A refusal that names one of the form's fields becomes that
 * field's error, and with `shouldFocus` focuses it. Any other failure is returned as `error`.
 */
export function useFormMutation(form, mutation, { shouldFocus = true } = {}) {
  const [mutex] = useState(() => new Mutex());

  function isFieldError(error) {
    return Boolean(error?.field) && form.getValues(error.field) !== undefined;
  }

  /** Sends `variables` after any pending request. */
  async function enqueueValues(variables, { onSuccess, onFieldError } = {}) {
    try {
      await mutex.runExclusive(() => mutation.mutateAsync(variables, { onSuccess }));
    } catch (error) {
      if (!isFieldError(error)) return;
      form.setError(error.field, { type: 'server', message: error.message }, { shouldFocus });
      onFieldError?.(error.field);
    }
  }

  /** Does nothing while a request is pending. */
  async function submitValues(variables, callbacks) {
    // `mutation.isPending` changes only at the next render, which a second tap can precede.
    if (!mutex.isLocked()) await enqueueValues(variables, callbacks);
  }

  return {
    submitValues,
    enqueueValues,
    isPending: mutation.isPending,
    error: isFieldError(mutation.error) ? null : mutation.error,
  };
}
