import { Outlet, useParams } from 'react-router';
import QueryView from '../components/QueryView';
import Skeleton from '../components/Skeleton';
import { useEvent } from '../hooks/useEvents';
import NotFoundPage from '../pages/errors/NotFoundPage';

export default function EventRoute() {
  const { eventId } = useParams();
  const query = useEvent(Number(eventId));
  if ([403, 404].includes(query.error?.status)) return <NotFoundPage />;
  return (
    <QueryView query={query} skeleton={<Skeleton variant="cards" />}>
      {(event) => <Outlet key={event.id} context={event} />}
    </QueryView>
  );
}
