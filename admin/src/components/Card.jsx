import { useId } from 'react';

export default function Card({ title, description, action, children }) {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className="card space-y-4 p-5">
      <header className="flex items-start justify-between gap-3">
        <div className="min-w-0">
          <h2 id={titleId} className="text-lg">
            {title}
          </h2>
          {description && <p className="text-text-secondary">{description}</p>}
        </div>
        {action}
      </header>
      {children}
    </section>
  );
}
