import { clsx } from 'clsx';
import { LoaderCircleIcon } from 'lucide-react';
import { Link } from 'react-router';

const VARIANT_CLASSES = {
  primary: 'bg-action text-on-action hover:opacity-90',
  secondary: 'border border-map-space-edge/70 bg-surface shadow-xs hover:bg-fill',
  danger: 'bg-danger text-on-action hover:opacity-90',
  plain: 'text-action hover:bg-tint',
};

/** With `to`, it is a link. While `isLoading`, it keeps the focus and ignores clicks. */
export default function Button({
  variant = 'secondary',
  isSmall,
  icon,
  isLoading,
  to,
  onClick,
  className,
  children,
  ...props
}) {
  const Icon = isLoading ? LoaderCircleIcon : icon;
  const Element = to ? Link : 'button';
  return (
    <Element
      {...(to ? { to } : { type: 'button' })}
      aria-busy={isLoading}
      onClick={isLoading ? undefined : onClick}
      className={clsx(
        'inline-flex shrink-0 items-center justify-center gap-2 rounded-xl font-display font-semibold whitespace-nowrap transition disabled:pointer-events-none disabled:opacity-45 motion-safe:active:scale-96 pointer-coarse:min-h-11',
        isSmall ? 'min-h-9 px-3' : 'min-h-11 min-w-20 px-4 text-[0.9375rem]',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    >
      {Icon && <Icon size={isSmall ? 16 : 18} className={clsx(isLoading && 'animate-spin')} />}
      {children}
    </Element>
  );
}
