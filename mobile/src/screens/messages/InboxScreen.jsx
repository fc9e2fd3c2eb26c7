import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccountScreen from '../../components/AccountScreen';
import EmptyView from '../../components/EmptyView';
import { useSession } from '../../context/SessionContext';
import { useInbox, useMarkInboxRead } from '../../hooks/useMessages';
import MessageList from './MessageList';

export default function InboxScreen() {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('messages.title')} subtitle={t('inbox.subtitle')}>
      <Inbox />
    </AccountScreen>
  );
}

function Inbox() {
  const { t } = useTranslation();
  const { user } = useSession();
  const isFocused = useIsFocused();
  const feed = useInbox();
  const { mutate: markRead } = useMarkInboxRead();
  const unreadIds = feed.messages?.filter(({ isUnread }) => isUnread).map(({ id }) => id) ?? [];
  const [newestUnreadId] = unreadIds;

  // A message keeps its "New" badge until this screen closes, although it is marked as read at once.
  const [newMessageIds, setNewMessageIds] = useState([]);
  const addedIds = unreadIds.filter((id) => !newMessageIds.includes(id));
  if (addedIds.length > 0) setNewMessageIds([...newMessageIds, ...addedIds]);

  useEffect(() => {
    if (isFocused && newestUnreadId) markRead(newestUnreadId);
  }, [isFocused, newestUnreadId, markRead]);

  return (
    <MessageList
      feed={feed}
      representativeId={user?.id}
      newMessageIds={newMessageIds}
      emptyView={
        <EmptyView icon="inbox" title={t('messages.emptyTitle')} message={t('inbox.emptyMessage')} />
      }
    />
  );
}
