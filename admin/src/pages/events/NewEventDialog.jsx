import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import FormDialog from '../../components/dialogs/FormDialog';
import CheckboxField from '../../components/forms/CheckboxField';
import EventBasicFields from '../../components/forms/EventBasicFields';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { createEvent } from '../../services/events';

export default function NewEventDialog({ onClose }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const idempotencyKey = useIdempotencyKey();
  return (
    <FormDialog
      title={t('events.new')}
      description={t('events.newDescription')}
      defaultValues={{ name: '', venueName: '', startDate: '', endDate: '', applicationsEnabled: true }}
      sendRequest={(api, values) => createEvent(api, values, idempotencyKey)}
      submitLabel={t('events.create')}
      successMessage={t('events.created')}
      onSuccess={({ id }) => navigate(`/events/${id}`)}
      onClose={onClose}
    >
      <EventBasicFields />
      <CheckboxField name="applicationsEnabled" label={t('settings.applicationsEnabled')} />
    </FormDialog>
  );
}
