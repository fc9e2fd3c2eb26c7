import { clsx } from 'clsx';

const TONE_CLASSES = {
  neutral: 'bg-fill text-text-secondary ring-border',
  info: 'bg-map-selection/15 text-text ring-transparent',
  success: 'bg-tint text-action ring-transparent',
  warning: 'bg-warning-tint text-warning ring-warning/25',
  danger: 'bg-danger-tint text-danger ring-transparent',
};

export default function Badge({ tone = 'neutral', children }) {
  return (
    <span
      className={clsx(
        'inline-block rounded-lg px-2 py-1 font-sans text-xs font-semibold whitespace-nowrap ring-1 ring-inset',
        TONE_CLASSES[tone],
      )}
    >
      {children}
    </span>
  );
}
