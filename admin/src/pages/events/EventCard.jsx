import { CalendarDaysIcon, MapPinIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import EventStatusBadge from '../../components/EventStatusBadge';
import { useFormat } from '../../hooks/useFormat';

/** @param {{event: import('@meguri/common/schema').Event}} props */
export default function EventCard({ event }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  return (
    <Link
      to={`/events/${event.id}`}
      className="card block h-full overflow-hidden transition hover:shadow-lg motion-safe:hover:-translate-y-0.5"
    >
      {event.bannerUrl ? (
        <img src={event.bannerUrl} alt="" loading="lazy" className="aspect-2/1 w-full object-cover" />
      ) : (
        <div className="grid aspect-2/1 place-items-center bg-tint text-action">
          <CalendarDaysIcon size={40} />
        </div>
      )}
      <div className="space-y-1.5 p-5">
        <h3 className="text-lg leading-snug">{event.name}</h3>
        <p className="flex items-center gap-2 text-text-secondary">
          <CalendarDaysIcon size={15} className="shrink-0" />
          {formatDateRange(event)}
        </p>
        <p className="flex items-center gap-2 wrap-anywhere text-text-secondary">
          <MapPinIcon size={15} className="shrink-0" />
          {event.venueName}
        </p>
        <p className="flex items-center justify-between pt-3 font-display font-semibold">
          <EventStatusBadge status={event.status} />
          {t('common.circleCount', { count: event.circleCount })}
        </p>
      </div>
    </Link>
  );
}
