import { Outlet, useLocation, useParams } from 'react-router';
import QueryView from '../components/QueryView';
import Skeleton from '../components/Skeleton';
import { useEvent } from '../hooks/useEvents';
import NotFoundPage from '../pages/errors/NotFoundPage';

function EventOutlet() {
  const { eventId } = useParams();
  const query = useEvent(Number(eventId));
  if ([403, 404].includes(query.error?.status)) return <NotFoundPage />;
  return (
    <QueryView query={query} skeleton={<Skeleton variant="cards" />}>
      {(event) => <Outlet context={event} />}
    </QueryView>
  );
}

/** The `key` makes each page refetch the event, whose settings and `layoutVersion` another organizer can change. */
export default function EventRoute() {
  return <EventOutlet key={useLocation().pathname} />;
}
