import { UserPlusIcon, UsersIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import ConfirmButton from '../../components/dialogs/ConfirmButton';
import DialogButton from '../../components/dialogs/DialogButton';
import FormDialog from '../../components/dialogs/FormDialog';
import EmptyView from '../../components/EmptyView';
import EmailField from '../../components/forms/EmailField';
import Page from '../../components/Page';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useSession } from '../../context/SessionContext';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useOrganizers } from '../../hooks/useOrganizers';
import { appointOrganizer, removeOrganizer } from '../../services/organizers';

function AppointmentDialog({ onClose }) {
  const { t } = useTranslation();
  const event = useCurrentEvent();
  return (
    <FormDialog
      size="small"
      title={t('organizers.add')}
      description={t('organizers.addDescription')}
      defaultValues={{ email: '' }}
      sendRequest={(api, { email }) => appointOrganizer(api, event.id, email)}
      submitLabel={t('organizers.add')}
      successMessage={t('organizers.added')}
      onClose={onClose}
    >
      <EmailField autoComplete="off" />
    </FormDialog>
  );
}

function OrganizerRow({ organizer: { userId, displayName } }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const event = useCurrentEvent();
  return (
    <li className="flex flex-wrap items-center gap-3 px-5 py-4">
      <Avatar name={displayName} />
      <span className="font-semibold wrap-anywhere">{displayName}</span>
      {userId === user.id && <Badge>{t('organizers.you')}</Badge>}
      {user.isAdministrator && (
        <ConfirmButton
          isSmall
          isDestructive
          className="ml-auto"
          textKey="organizers.remove"
          textValues={{ name: displayName }}
          sendRequest={(api) => removeOrganizer(api, event.id, userId)}
        />
      )}
    </li>
  );
}

export default function OrganizersPage() {
  const { t } = useTranslation();
  const { user } = useSession();
  const query = useOrganizers(useCurrentEvent().id);
  const addButton = user.isAdministrator && (
    <DialogButton
      variant="primary"
      icon={UserPlusIcon}
      renderDialog={(closeDialog) => <AppointmentDialog onClose={closeDialog} />}
    >
      {t('organizers.add')}
    </DialogButton>
  );

  return (
    <Page title={t('organizers.title')} description={t('organizers.description')} actions={addButton}>
      <div className="card">
        <QueryView query={query} skeleton={<Skeleton count={2} />}>
          {(organizers) =>
            organizers.length === 0 ? (
              <EmptyView
                icon={UsersIcon}
                title={t('organizers.emptyTitle')}
                message={t('organizers.emptyMessage')}
              />
            ) : (
              <ul className="divide-y">
                {organizers.map((organizer) => (
                  <OrganizerRow key={organizer.userId} organizer={organizer} />
                ))}
              </ul>
            )
          }
        </QueryView>
      </div>
    </Page>
  );
}
