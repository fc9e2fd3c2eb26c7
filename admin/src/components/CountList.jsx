import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/useFormat';

function CountItem({ labelKey, labelValues, count, isWarning }) {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const label = t(labelKey, { ...labelValues, count });
  return (
    <div role="group" aria-label={label} className="rounded-xl bg-fill px-4 py-3">
      <p className={clsx('font-display text-[1.375rem] font-bold', isWarning && count > 0 && 'text-warning')}>
        {formatCount(count)}
      </p>
      <span className="caption">{label}</span>
    </div>
  );
}

/**
 * The figures of a dry run. An item's `count` selects the plural form of its `labelKey`.
 * An item with `isWarning` stands out unless its count is zero.
 */
export default function CountList({ items }) {
  return (
    <div className="grid grid-cols-[repeat(auto-fit,minmax(7rem,1fr))] gap-2">
      {items.map((item) => (
        <CountItem key={item.labelKey} {...item} />
      ))}
    </div>
  );
}
