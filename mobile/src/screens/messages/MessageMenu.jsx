import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/ActionSheet';
import BlockSheet from '../../components/BlockSheet';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import { useIsCurrentUser } from '../../context/SessionContext';
import { useRequireSignIn } from '../../context/SignInPromptContext';
import { useDeleteMessage, useDeleteReply } from '../../hooks/useMessages';
import { useOpenReport } from '../../hooks/useReports';

export default function MessageMenu({ message, isRepresentative, style }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const openReport = useOpenReport();
  const deleteMessage = useDeleteMessage();
  const deleteReply = useDeleteReply();
  const [sheetName, setSheetName] = useState(null);
  const { id, authorUserId, authorName: name, reply } = message;
  const isAuthor = useIsCurrentUser(authorUserId);
  const deletion = { deleteMessage, deleteReply }[sheetName];

  async function openBlockSheet() {
    const user = await requireSignIn();
    if (user && user.id !== authorUserId) setSheetName('block');
  }

  function closeSheet() {
    deletion?.reset();
    setSheetName(null);
  }

  const actions = [
    !isAuthor && {
      icon: 'flag',
      label: t('reports.targets.message'),
      onPress: () => openReport('message', id, message.body),
    },
    reply &&
      !isRepresentative && {
        icon: 'flag',
        label: t('reports.targets.reply'),
        onPress: () => openReport('reply', id, reply.body),
      },
    !isAuthor && {
      icon: 'slash',
      label: t('blocks.blockUser', { name }),
      isDestructive: true,
      onPress: openBlockSheet,
    },
    reply &&
      isRepresentative && {
        icon: 'delete',
        label: t('messages.deleteReply.action'),
        isDestructive: true,
        onPress: () => setSheetName('deleteReply'),
      },
    (isAuthor || isRepresentative) && {
      icon: 'trash-2',
      label: t('messages.deleteMessage.action'),
      isDestructive: true,
      onPress: () => setSheetName('deleteMessage'),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton
        variant="plain"
        icon="more-horizontal"
        color="textSecondary"
        label={t('messages.options', { name })}
        style={style}
        onPress={() => setSheetName('actions')}
      />
      <ActionSheet
        isVisible={sheetName === 'actions'}
        title={t('messages.from', { name })}
        actions={actions}
        onClose={closeSheet}
      />
      <BlockSheet isVisible={sheetName === 'block'} userId={authorUserId} name={name} onClose={closeSheet} />
      {deletion && (
        <ConfirmSheet
          isVisible
          title={t(`messages.${sheetName}.title`, { name })}
          message={t(`messages.${sheetName}.message`)}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(message, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
