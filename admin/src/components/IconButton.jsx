import { clsx } from 'clsx';

export default function IconButton({ icon: Icon, label, className, ...props }) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx(
        'inline-grid size-10 shrink-0 place-items-center rounded-xl text-text-secondary transition hover:bg-fill hover:text-text active:bg-border disabled:pointer-events-none disabled:opacity-35 pointer-coarse:size-11',
        className,
      )}
      {...props}
    >
      <Icon size={18} />
    </button>
  );
}
