import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AccountScreen from '../../components/AccountScreen';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Panel from '../../components/Panel';
import { spacing } from '../../constants/theme';
import { useCreateReply } from '../../hooks/useMessages';
import MessageForm from './MessageForm';

export default function ReplyEditorScreen({ route }) {
  const { t } = useTranslation();
  const { messageId, authorName, body } = route.params;

  return (
    <AccountScreen title={t('messages.reply')} subtitle={authorName}>
      <ReplyForm messageId={messageId} authorName={authorName} body={body} />
    </AccountScreen>
  );
}

function ReplyForm({ messageId, authorName, body }) {
  const { t } = useTranslation();
  const createReply = useCreateReply();

  return (
    <MessageForm
      mutation={createReply}
      target={{ messageId }}
      label={t('messages.replyBody')}
      notice={t('messages.publicReply')}
      sentMessage={t('messages.replySent')}
    >
      <Panel style={styles.quotation}>
        <Avatar name={authorName} />
        <AppText numberOfLines={4} style={styles.body}>
          {body}
        </AppText>
      </Panel>
    </MessageForm>
  );
}

const styles = StyleSheet.create({
  quotation: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, alignSelf: 'center' },
});
