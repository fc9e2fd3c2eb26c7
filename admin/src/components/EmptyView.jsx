export default function EmptyView({ icon: Icon, title, message, children }) {
  return (
    <div className="mx-auto flex max-w-lg flex-col items-center px-6 py-16 text-center">
      <span className="mb-4 grid size-16 place-items-center rounded-full bg-tint text-action">
        <Icon size={28} />
      </span>
      <h2 className="text-lg">{title}</h2>
      <p className="mt-1 text-balance wrap-anywhere text-text-secondary">{message}</p>
      {children && <div className="mt-5 flex flex-wrap justify-center gap-2">{children}</div>}
    </div>
  );
}
