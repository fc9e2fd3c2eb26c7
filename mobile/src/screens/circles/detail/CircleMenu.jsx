import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../components/ActionSheet';
import BlockSheet from '../../../components/BlockSheet';
import IconButton from '../../../components/IconButton';
import { useIsCurrentUser } from '../../../context/SessionContext';
import { useRequireSignIn } from '../../../context/SignInPromptContext';
import { useUnblockUser } from '../../../hooks/useBlocks';
import { useCircleDetail } from '../../../hooks/useCircleDetail';
import { useOpenReport } from '../../../hooks/useReports';

/** The overflow menu of another user's circle. `block` is the viewer's block of its representative, if any. */
export default function CircleMenu({ eventId, entry, block }) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const openReport = useOpenReport();
  const unblock = useUnblockUser();
  const { detail } = useCircleDetail(eventId, entry.circleId);
  const representativeId = detail?.ownerUserId;
  const isOwnCircle = useIsCurrentUser(representativeId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // After a sign-in, `representativeId` is undefined until `detail` has loaded again.
  const [userIdToBlock, setUserIdToBlock] = useState(null);
  const name = entry.repName || entry.name;

  async function openBlockSheet() {
    const user = await requireSignIn();
    if (user && user.id !== representativeId) setUserIdToBlock(representativeId);
  }

  function createBlockAction() {
    if (block) {
      const onPress = () => unblock.mutate({ userId: block.userId, name });
      return { icon: 'user-check', label: t('blocks.unblockRepresentative'), onPress };
    }
    const action = { icon: 'slash', label: t('blocks.blockRepresentative') };
    if (representativeId) return { ...action, isDestructive: true, onPress: openBlockSheet };
    return {
      ...action,
      disabled: true,
      description: t(detail ? 'blocks.noRepresentative' : 'blocks.needsDetail'),
    };
  }

  const reportAction = {
    icon: 'flag',
    label: t('reports.targets.circle'),
    onPress: () => openReport('circle', entry.circleId, entry.name),
  };

  if (isOwnCircle) return null;
  return (
    <>
      <IconButton icon="more-horizontal" label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={entry.name}
        actions={[reportAction, createBlockAction()]}
        onClose={() => setIsMenuOpen(false)}
      />
      <BlockSheet
        isVisible={userIdToBlock !== null}
        userId={userIdToBlock}
        name={name}
        circleId={entry.circleId}
        onClose={() => setUserIdToBlock(null)}
      />
    </>
  );
}
