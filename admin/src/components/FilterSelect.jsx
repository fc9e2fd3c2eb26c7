import { clsx } from 'clsx';
import Select from './Select';

/** A pill that selects one of `values`. With `emptyLabel`, it also offers the empty value, which filters nothing. */
export default function FilterSelect({
  label,
  emptyLabel,
  values,
  getLabel = String,
  value = '',
  icon,
  onChange,
}) {
  const options = values.map((optionValue) => ({ value: optionValue, label: getLabel(optionValue) }));
  return (
    <Select
      aria-label={label}
      options={emptyLabel ? [{ value: '', label: emptyLabel }, ...options] : options}
      placeholder={emptyLabel && label}
      icon={icon}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      className={clsx(
        'field-sizing-content min-h-10 rounded-full font-medium pointer-coarse:min-h-11',
        emptyLabel && value ? 'border-transparent bg-tint text-action' : 'border-border bg-fill',
      )}
    />
  );
}
