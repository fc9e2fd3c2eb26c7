import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

function TextSkeleton() {
  return (
    <div className="flex-1 space-y-2.5">
      <div className="h-3.5 w-3/5 rounded-full bg-border" />
      <div className="h-2.5 w-2/5 rounded-full bg-border/60" />
    </div>
  );
}

function CardSkeleton() {
  return (
    <div className="card overflow-hidden">
      <div className="aspect-2/1 bg-border/60" />
      <div className="px-5 py-7">
        <TextSkeleton />
      </div>
    </div>
  );
}

function RowSkeleton() {
  return (
    <div className="flex items-center gap-3">
      <div className="h-12 w-9 rounded-lg bg-border/60" />
      <TextSkeleton />
    </div>
  );
}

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
      {Array.from({ length: count }, (_, index) =>
        isCards ? <CardSkeleton key={index} /> : <RowSkeleton key={index} />,
      )}
    </div>
  );
}
