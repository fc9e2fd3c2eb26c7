import { clsx } from 'clsx';
import { CircleAlertIcon, InfoIcon, TriangleAlertIcon } from 'lucide-react';

const TONES = {
  info: { Icon: InfoIcon, className: 'bg-fill text-text-secondary' },
  warning: {
    Icon: TriangleAlertIcon,
    className: 'bg-warning-tint text-warning ring-1 ring-warning/25 ring-inset',
  },
  danger: { Icon: CircleAlertIcon, className: 'bg-danger-tint text-danger' },
};

export default function Notice({ tone = 'info', children }) {
  const { Icon, className } = TONES[tone];
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx('flex gap-3 rounded-xl px-4 py-3', className)}
    >
      <Icon size={18} className="mt-px shrink-0" />
      <div className="min-w-0 flex-1 wrap-anywhere">{children}</div>
    </div>
  );
}
