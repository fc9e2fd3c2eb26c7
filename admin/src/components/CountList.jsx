import { clsx } from 'clsx';
import { useFormat } from '../hooks/useFormat';

/** The figures of a dry run. An item with `isWarning` stands out unless its count is zero. */
export default function CountList({ items }) {
  const { formatCount } = useFormat();
  return (
    <div className="grid grid-cols-[repeat(auto-fit,minmax(7rem,1fr))] gap-2">
      {items.map(({ label, count, isWarning }) => (
        <div key={label} role="group" aria-label={label} className="rounded-xl bg-fill px-4 py-3">
          <p
            className={clsx(
              'font-display text-[1.375rem] font-bold',
              isWarning && count > 0 && 'text-warning',
            )}
          >
            {formatCount(count)}
          </p>
          <span className="caption">{label}</span>
        </div>
      ))}
    </div>
  );
}
