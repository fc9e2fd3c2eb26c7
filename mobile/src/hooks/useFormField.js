import { useController, useForm } from 'react-hook-form';

/** Creates a form that validates on blur only, because text is incomplete during IME composition. */
export function useBlurValidatedForm(defaultValues) {
  return useForm({ defaultValues, mode: 'onBlur', reValidateMode: 'onBlur' });
}

/** Binds a control that has no blur event to the enclosing form. `setValue` also validates the field. */
export function useFormField(name, rules) {
  const { field, fieldState } = useController({ name, rules });

  function setValue(value) {
    field.onChange(value);
    field.onBlur();
  }

  return { value: field.value, error: fieldState.error?.message, setValue };
}

/** Sets a field from outside its control, with the same effect as the user's own input. */
export function setFormValue(form, name, value) {
  form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
}
