import { clsx } from 'clsx';
import { ChevronDownIcon } from 'lucide-react';

/** @param {{options: {value: string | number, label: string}[]}} props */
export default function Select({ options, className, ...props }) {
  return (
    <div className="relative min-w-0">
      <select className={clsx('input appearance-none truncate pr-9', className)} {...props}>
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDownIcon
        size={16}
        className="pointer-events-none absolute top-1/2 right-3 -translate-y-1/2 text-text-secondary"
      />
    </div>
  );
}
