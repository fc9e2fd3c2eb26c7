import { clsx } from 'clsx';
import { useId } from 'react';
import { get, useFormContext, useFormState } from 'react-hook-form';
import Select from '../Select';

/** A labeled control of the surrounding `Form`: a select with `options`, a text area with `rows`, else an input. */
export default function Field({ name, label, hint, rules, className, ...controlProps }) {
  const id = useId();
  const { register } = useFormContext();
  const { errors } = useFormState({ name });
  const error = get(errors, name);
  const TextControl = controlProps.rows ? 'textarea' : 'input';
  const Control = controlProps.options ? Select : TextControl;

  return (
    <div className={clsx('min-w-0', className)}>
      <label htmlFor={id} className="mb-1.5 block font-semibold">
        {label}
      </label>
      <Control
        id={id}
        className="input"
        aria-invalid={Boolean(error)}
        aria-describedby={`${id}-description`}
        {...register(name, rules)}
        {...controlProps}
      />
      <p
        id={`${id}-description`}
        role={error && 'alert'}
        className={clsx('caption mt-1.5 empty:hidden', error && 'font-medium text-danger')}
      >
        {error?.message ?? hint}
      </p>
    </div>
  );
}
