import { formatRecentTime } from '@meguri/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { radii, spacing } from '../../constants/theme';
import { useIsCurrentUser } from '../../context/SessionContext';
import { useStyles } from '../../context/ThemeContext';
import MessageMenu from './MessageMenu';

/**
 * @param {{message: import('@meguri/common/schema').Message, representativeId?: string | null,
 *   isNew?: boolean}} props `representativeId` is the user who owns the message's circle.
 */
export default function MessageCard({ message, representativeId, isNew = message.isUnread }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { id: messageId, authorName, body, createdAt, reply } = message;
  const isRepresentative = useIsCurrentUser(representativeId);

  return (
    <Card style={[styles.card, isNew && styles.newCard]}>
      <View style={styles.header}>
        <Avatar name={authorName} />
        <View style={styles.author}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {authorName}
          </AppText>
          <View style={styles.time}>
            <AppText variant="footnote" color="textSecondary">
              {formatRecentTime(createdAt, i18n.language)}
            </AppText>
            {isNew && <Badge label={t('messages.new')} style={styles.badge} />}
          </View>
        </View>
        <MessageMenu message={message} isRepresentative={isRepresentative} style={styles.menu} />
      </View>
      <AppText selectable>{body}</AppText>
      {reply && (
        <View style={styles.reply}>
          <AppText variant="badge" color="action">
            {`${t('messages.circleReply')} · ${formatRecentTime(reply.createdAt, i18n.language)}`}
          </AppText>
          <AppText selectable>{reply.body}</AppText>
        </View>
      )}
      {isRepresentative && !reply && (
        <Button
          variant="secondary"
          isCompact
          icon="corner-up-left"
          label={t('messages.reply')}
          aria-label={t('messages.replyTo', { name: authorName })}
          style={styles.replyButton}
          onPress={() => navigation.navigate('ReplyEditor', { messageId, authorName, body })}
        />
      )}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingTop: spacing.md },
    newCard: { borderColor: colors.brand },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    author: { flex: 1 },
    time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    badge: { paddingVertical: 1 },
    menu: { marginHorizontal: -spacing.sm },
    reply: {
      gap: spacing.xs,
      marginTop: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.fill,
    },
    replyButton: { alignSelf: 'flex-start', marginTop: spacing.xs },
  });
