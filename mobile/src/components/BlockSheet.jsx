import { useTranslation } from 'react-i18next';
import { useBlockUser } from '../hooks/useBlocks';
import ConfirmSheet from './ConfirmSheet';
import ConsequenceList from './ConsequenceList';

/** Explains what a block does, and blocks `userId` on confirmation. `circleId` is that user's circle, if known. */
export default function BlockSheet({ isVisible, userId, name, circleId, onClose }) {
  const { t } = useTranslation();
  const block = useBlockUser();
  const consequences = [
    { icon: 'eye-off', text: t('blocks.hiddenFromYou') },
    { icon: 'shield', text: t('blocks.hiddenFromThem') },
    { icon: 'book-open', text: t('blocks.listingStays') },
  ];

  function closeSheet() {
    block.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('blocks.confirmTitle', { name })}
      message={t('blocks.confirmMessage')}
      confirmLabel={t('blocks.block')}
      isLoading={block.isPending}
      error={block.error}
      onConfirm={() => block.mutate({ userId, name, circleId }, { onSuccess: closeSheet })}
      onClose={closeSheet}
    >
      <ConsequenceList consequences={consequences} />
    </ConfirmSheet>
  );
}
