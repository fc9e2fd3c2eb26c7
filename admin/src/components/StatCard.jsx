export default function StatCard({ icon: Icon, label, value, caption }) {
  return (
    <div role="group" aria-label={label} className="card p-4 sm:px-5">
      <p className="flex items-center justify-between gap-2 font-medium text-text-secondary">
        {label}
        <span className="grid size-9 shrink-0 place-items-center rounded-xl bg-tint text-action max-sm:hidden">
          <Icon size={18} />
        </span>
      </p>
      <p className="mb-1 font-display text-xl font-bold wrap-anywhere sm:text-[1.75rem] sm:leading-tight">
        {value}
      </p>
      <p className="caption">{caption}</p>
    </div>
  );
}
