import { useTranslation } from 'react-i18next';
import BlockedCirclePanel from '../../components/BlockedCirclePanel';
import EmptyView from '../../components/EmptyView';
import Screen from '../../components/Screen';
import ScreenContent from '../../components/ScreenContent';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import { useIsCurrentUser } from '../../context/SessionContext';
import { useCircleBlock } from '../../hooks/useBlocks';
import { useCircleDetail } from '../../hooks/useCircleDetail';
import { useCircleMessages } from '../../hooks/useMessages';
import MessageList from './MessageList';
import WriteMessageButton from './WriteMessageButton';

export default function CircleMessagesScreen({ route }) {
  const { t } = useTranslation();
  const { eventId, circleId } = route.params;
  const { detail } = useCircleDetail(eventId, circleId);
  const feed = useCircleMessages(eventId, circleId);
  const block = useCircleBlock(circleId);
  const isOwnCircle = useIsCurrentUser(detail?.ownerUserId);
  const emptyView = (
    <EmptyView icon="message-circle" title={t('messages.emptyTitle')} message={t('messages.emptyMessage')} />
  );

  return (
    <Screen>
      <ScreenHeader title={t('messages.title')} subtitle={detail?.name} />
      {block ? (
        <ScreenContent>
          <BlockedCirclePanel block={block} />
        </ScreenContent>
      ) : (
        <MessageList feed={feed} representativeId={detail?.ownerUserId} emptyView={emptyView} />
      )}
      {!block && !isOwnCircle && (
        <ScreenFooter>
          <WriteMessageButton
            circleId={circleId}
            circleName={detail?.name}
            representativeId={detail?.ownerUserId}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
