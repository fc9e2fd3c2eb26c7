import { clsx } from 'clsx';

export default function IconButton({ icon: Icon, label, className, ...props }) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={clsx('icon-button', className)}
      {...props}
    >
      <Icon size={18} />
    </button>
  );
}
