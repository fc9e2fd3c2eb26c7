import DocumentTitle from './DocumentTitle';

export default function Page({ title, description, actions, children }) {
  return (
    <div className="space-y-6">
      <DocumentTitle title={title} />
      <header className="flex flex-wrap items-end justify-between gap-4">
        <div className="min-w-0 flex-1 basis-72">
          <h1 className="text-[1.75rem] leading-tight font-bold">{title}</h1>
          <p className="mt-1 wrap-anywhere text-text-secondary">{description}</p>
        </div>
        {actions && <div className="flex flex-wrap gap-2 max-sm:w-full max-sm:*:grow">{actions}</div>}
      </header>
      {children}
    </div>
  );
}
