import { useId } from 'react';

export default function Card({ title, description, children }) {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId} className="card space-y-4 p-5">
      <header>
        <h2 id={titleId} className="text-lg">
          {title}
        </h2>
        {description && <p className="text-text-secondary">{description}</p>}
      </header>
      {children}
    </section>
  );
}
