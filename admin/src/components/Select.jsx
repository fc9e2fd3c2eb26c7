import { clsx } from 'clsx';
import { ChevronDownIcon } from 'lucide-react';

/**
 * While the value is empty, the closed select shows `placeholder`, which is not among its options.
 * @param {{options: {value: string | number, label: string}[], placeholder?: string}} props
 */
export default function Select({ options, placeholder, icon: Icon = ChevronDownIcon, className, ...props }) {
  return (
    <div className="relative min-w-0">
      <select className={clsx('input select', className)} {...props}>
        {placeholder && (
          <option hidden value="">
            {placeholder}
          </option>
        )}
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <Icon
        size={16}
        className="pointer-events-none absolute top-1/2 right-3 -translate-y-1/2 text-text-secondary"
      />
    </div>
  );
}
