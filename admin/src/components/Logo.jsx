const ICON_URL = `${import.meta.env.BASE_URL}favicon.svg`;

export default function Logo() {
  return (
    <span
      role="img"
      aria-label="Meguri"
      className="inline-flex items-center gap-2 font-display text-[1.375rem] font-bold"
    >
      <img src={ICON_URL} alt="" className="size-8" />
      <span>
        Megu<span className="text-action">ri</span>
      </span>
    </span>
  );
}
