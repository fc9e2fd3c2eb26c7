import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

export default function Skeleton({ variant = 'rows', count = 6 }) {
  const { t } = useTranslation();
  const isCards = variant === 'cards';
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className={clsx(
        'grid gap-4 motion-safe:animate-pulse',
        isCards ? 'sm:grid-cols-2 xl:grid-cols-3' : 'p-4',
      )}
    >
      {Array.from({ length: count }, (_, index) => (
        <div key={index} className={clsx('bg-border/60', isCards ? 'h-56 rounded-2xl' : 'h-12 rounded-xl')} />
      ))}
    </div>
  );
}
