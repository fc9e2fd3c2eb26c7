import { MenuIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import Dialog from '../components/dialogs/Dialog';
import DialogButton from '../components/dialogs/DialogButton';
import Logo from '../components/Logo';
import { useEvent } from '../hooks/useEvents';
import Sidebar from './Sidebar';

function EventName({ eventId }) {
  const { data: event } = useEvent(eventId);
  return event?.name;
}

/** Replaces the sidebar below the `lg` breakpoint, and opens it as a menu. */
export default function TopBar() {
  const { t } = useTranslation();
  const { eventId } = useParams();
  const menuLabel = t('navigation.menu');
  return (
    <header className="sticky top-0 z-20 flex items-center gap-1 border-b bg-surface py-2 pr-2 pl-4 lg:hidden">
      <Link to="/" className="mr-3 flex shrink-0">
        <Logo />
      </Link>
      <p className="caption flex-1 truncate text-right font-semibold">
        {eventId && <EventName eventId={Number(eventId)} />}
      </p>
      <DialogButton
        icon={MenuIcon}
        label={menuLabel}
        renderDialog={(closeDialog) => (
          <Dialog size="small" title={menuLabel} onClose={closeDialog}>
            <Sidebar onNavigate={closeDialog} />
          </Dialog>
        )}
      />
    </header>
  );
}
