import { CalendarDaysIcon, PlusIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import DialogButton from '../../components/dialogs/DialogButton';
import EmptyView from '../../components/EmptyView';
import Page from '../../components/Page';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useSession } from '../../context/SessionContext';
import { useEvents } from '../../hooks/useEvents';
import EventSections from './EventSections';
import NewEventDialog from './NewEventDialog';

export default function EventsPage() {
  const { t } = useTranslation();
  const { user } = useSession();
  const query = useEvents();
  const canCreateEvent = user.isAdministrator || query.data?.length > 0;

  const createButton = canCreateEvent && (
    <DialogButton
      variant="primary"
      icon={PlusIcon}
      renderDialog={(closeDialog) => <NewEventDialog onClose={closeDialog} />}
    >
      {t('events.new')}
    </DialogButton>
  );
  const emptyMessage = canCreateEvent
    ? t('events.emptyMessage')
    : t('events.notAppointed', { email: user.email });

  return (
    <Page title={t('events.title')} description={t('events.description')} actions={createButton}>
      <QueryView query={query} skeleton={<Skeleton variant="cards" />}>
        {(events) =>
          events.length === 0 ? (
            <div className="card">
              <EmptyView icon={CalendarDaysIcon} title={t('events.emptyTitle')} message={emptyMessage} />
            </div>
          ) : (
            <EventSections events={events} nowMs={query.dataUpdatedAt} />
          )
        }
      </QueryView>
    </Page>
  );
}
