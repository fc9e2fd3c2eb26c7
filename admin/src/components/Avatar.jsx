export default function Avatar({ name }) {
  return (
    <span
      aria-hidden
      className="grid size-9 shrink-0 place-items-center rounded-full bg-tint font-display font-bold text-action"
    >
      {Array.from(name)[0]}
    </span>
  );
}
