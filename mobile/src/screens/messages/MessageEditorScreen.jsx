import { useTranslation } from 'react-i18next';
import AccountScreen from '../../components/AccountScreen';
import { useCreateMessage } from '../../hooks/useMessages';
import MessageForm from './MessageForm';

export default function MessageEditorScreen({ route }) {
  const { t } = useTranslation();
  const { circleId, circleName } = route.params;

  return (
    <AccountScreen title={t('messages.write')} subtitle={circleName}>
      <NewMessageForm circleId={circleId} />
    </AccountScreen>
  );
}

function NewMessageForm({ circleId }) {
  const { t } = useTranslation();
  const createMessage = useCreateMessage();

  return (
    <MessageForm
      mutation={createMessage}
      target={{ circleId }}
      label={t('messages.body')}
      notice={t('messages.publicMessage')}
      sentMessage={t('messages.sent')}
    />
  );
}
