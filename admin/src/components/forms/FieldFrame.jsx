import { clsx } from 'clsx';
import { useId } from 'react';

/** A label above `children(controlProps)`, and below it the field's `error`, else its `hint`. */
export default function FieldFrame({ label, hint, error, className, children }) {
  const id = useId();
  const descriptionId = `${id}-description`;
  return (
    <div className={clsx('min-w-0', className)}>
      <label htmlFor={id} className="mb-1.5 block font-semibold">
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': descriptionId })}
      <p
        id={descriptionId}
        role={error && 'alert'}
        className={clsx('caption mt-1.5 empty:hidden', error && 'font-medium text-danger')}
      >
        {error?.message ?? hint}
      </p>
    </div>
  );
}
