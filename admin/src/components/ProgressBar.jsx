import { clsx } from 'clsx';

export default function ProgressBar({ label, value, max, valueText, barClassName = 'bg-brand' }) {
  return (
    <div role="meter" aria-label={label} aria-valuenow={value} aria-valuemax={max} aria-valuetext={valueText}>
      <div className="mb-1.5 flex justify-between gap-3">
        <span>{label}</span>
        <span className="font-display font-semibold">{valueText}</span>
      </div>
      <div className="h-2 overflow-hidden rounded-full bg-border">
        <div
          className={clsx('h-full rounded-full', barClassName)}
          style={{ width: `${max > 0 ? (value / max) * 100 : 0}%` }}
        />
      </div>
    </div>
  );
}
