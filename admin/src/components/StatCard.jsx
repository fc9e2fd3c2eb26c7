export default function StatCard({ icon: Icon, label, value, caption }) {
  return (
    <div role="group" aria-label={label} className="card flex items-start justify-between gap-2 p-5">
      <div>
        <p className="font-medium text-text-secondary">{label}</p>
        <p className="my-1 font-display text-[1.75rem] leading-tight font-bold">{value}</p>
        <p className="caption">{caption}</p>
      </div>
      <span className="grid size-10 shrink-0 place-items-center rounded-xl bg-tint text-action">
        <Icon size={20} />
      </span>
    </div>
  );
}
