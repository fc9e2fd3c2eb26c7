import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '../../components/EmptyView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SignedOutView from '../../components/SignedOutView';
import { useSession } from '../../context/SessionContext';
import { useInbox, useMarkInboxRead } from '../../hooks/useMessages';
import MessageList from './MessageList';

export default function InboxScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Screen>
      <ScreenHeader title={t('messages.title')} subtitle={t('inbox.subtitle')} />
      {user ? <Inbox representativeId={user.id} /> : <SignedOutView />}
    </Screen>
  );
}

function Inbox({ representativeId }) {
  const { t } = useTranslation();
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
      representativeId={representativeId}
      newMessageIds={newMessageIds}
      emptyView={
        <EmptyView icon="inbox" title={t('messages.emptyTitle')} message={t('inbox.emptyMessage')} />
      }
    />
  );
}
