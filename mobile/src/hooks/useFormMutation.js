/**
 * Connects a mutation to a react-hook-form `form`. A refusal that names one of the form's fields becomes that
 * field's error. Any other failure is returned as `error`.
 */
export function useFormMutation(form, mutation) {
  function isFieldError(error) {
    return Boolean(error?.field) && form.getValues(error.field) !== undefined;
  }

  function mutate(variables, { onSuccess, onFieldError } = {}) {
    mutation.mutate(variables, {
      onSuccess,
      onError(error) {
        if (!isFieldError(error)) return;
        form.setError(error.field, { type: 'server', message: error.message }, { shouldFocus: true });
        onFieldError?.(error.field);
      },
    });
  }

  return {
    mutate,
    isPending: mutation.isPending,
    error: isFieldError(mutation.error) ? null : mutation.error,
  };
}
