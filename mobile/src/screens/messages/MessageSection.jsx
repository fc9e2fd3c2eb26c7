import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Section from '../../components/Section';
import { useIsCurrentUser } from '../../context/SessionContext';
import { useCircleMessages } from '../../hooks/useMessages';
import MessageCard from './MessageCard';
import MessageSkeleton from './MessageSkeleton';
import RefreshNotice from './RefreshNotice';
import WriteMessageButton from './WriteMessageButton';

const PREVIEW_COUNT = 3;

/** The newest messages on a circle's page. `representativeId` is null for a circle without an account. */
export default function MessageSection({ eventId, circleId, circleName, representativeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnCircle = useIsCurrentUser(representativeId);
  const { messages, query } = useCircleMessages(eventId, circleId);

  return (
    <Section title={t('messages.title')}>
      <RefreshNotice query={query} />
      {!messages && !query.error && <MessageSkeleton cardCount={1} />}
      {messages?.length === 0 && <AppText color="textSecondary">{t('messages.none')}</AppText>}
      {messages?.slice(0, PREVIEW_COUNT).map((message) => (
        <MessageCard key={message.id} message={message} representativeId={representativeId} />
      ))}
      {messages?.length > PREVIEW_COUNT && (
        <Button
          variant="ghost"
          isCompact
          label={t('messages.seeAll')}
          onPress={() => navigation.navigate('CircleMessages', { eventId, circleId })}
        />
      )}
      {!isOwnCircle && (
        <WriteMessageButton
          variant="secondary"
          circleId={circleId}
          circleName={circleName}
          representativeId={representativeId}
        />
      )}
      {representativeId === null && (
        <AppText variant="footnote" color="textSecondary">
          {t('messages.noRepresentative')}
        </AppText>
      )}
    </Section>
  );
}
