import { MapPinIcon } from 'lucide-react';

export default function Logo() {
  return (
    <span
      role="img"
      aria-label="Meguri"
      className="inline-flex items-center gap-2 font-display text-[1.375rem] font-bold"
    >
      <span className="grid size-8 place-items-center rounded-lg bg-brand text-on-action">
        <MapPinIcon size={18} />
      </span>
      <span>
        Megu<span className="text-action">ri</span>
      </span>
    </span>
  );
}
