import { clsx } from 'clsx';

export default function Checkbox({ label, className, ...inputProps }) {
  return (
    <label
      className={clsx(
        'flex min-h-8 w-fit cursor-pointer items-center gap-2.5 font-medium pointer-coarse:min-h-11',
        className,
      )}
    >
      <input type="checkbox" {...inputProps} />
      {label}
    </label>
  );
}
