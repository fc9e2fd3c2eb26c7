import { getThumbnailUrl } from '@meguri/common/media';
import { clsx } from 'clsx';
import { useCurrentEvent } from '../hooks/useEvents';

/** A cut at the event's proportions, or a tinted tile with the circle's initial. */
export default function CutImage({ url, name, className }) {
  const { cutWidth, cutHeight } = useCurrentEvent();
  return (
    <span
      aria-hidden
      className={clsx(
        'grid shrink-0 place-items-center overflow-hidden rounded-lg bg-tint font-bold text-action',
        className,
      )}
      style={{ aspectRatio: cutWidth / cutHeight }}
    >
      {url ? (
        <img src={getThumbnailUrl(url)} alt="" loading="lazy" className="size-full object-cover" />
      ) : (
        Array.from(name)[0]
      )}
    </span>
  );
}
