import { isPastEvent } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';
import EventCard from './EventCard';

function EventSection({ title, events }) {
  if (events.length === 0) return null;
  return (
    <section>
      <h2 className="mb-3 text-lg">{title}</h2>
      <ul className="grid grid-cols-1 gap-5 sm:grid-cols-2 xl:grid-cols-3">
        {events.map((event) => (
          <li key={event.id}>
            <EventCard event={event} />
          </li>
        ))}
      </ul>
    </section>
  );
}

/** `events` are latest first. Both sections start with the event nearest to `nowMs`. */
export default function EventSections({ events, nowMs }) {
  const { t } = useTranslation();
  return (
    <>
      <EventSection
        title={t('events.upcoming')}
        events={events.filter((event) => !isPastEvent(event, nowMs)).reverse()}
      />
      <EventSection title={t('events.past')} events={events.filter((event) => isPastEvent(event, nowMs))} />
    </>
  );
}
