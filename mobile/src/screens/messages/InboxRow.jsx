import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useUnreadMessageCount } from '../../hooks/useMessages';

export default function InboxRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadMessageCount();

  return (
    <ListRow
      icon="message-circle"
      label={t('messages.title')}
      description={t('inbox.description')}
      badge={unreadCount > 0 && t('inbox.unreadCount', { unreadCount })}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
