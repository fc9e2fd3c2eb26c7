import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useSignOut } from '../../hooks/useAuthentication';
import { useUserData } from '../../hooks/useUserData';

function getTextKey({ isQueueUnreadable, unsentCount }) {
  if (isQueueUnreadable) return 'signOut.unreadable';
  return unsentCount > 0 ? 'signOut.unsent' : 'signOut.question';
}

/** Sends the queued changes before signing out, and asks a second time if some may remain unsent. */
export default function SignOutButton() {
  const { t } = useTranslation();
  const { syncAllEvents } = useUserData();
  const sync = useMutation({ mutationFn: syncAllEvents });
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = sync.data ?? 0;
  // `syncAllEvents` rejects only on a storage failure.
  const isQueueUnreadable = sync.isError;
  const mayDiscardChanges = isQueueUnreadable || unsentCount > 0;
  const textKey = getTextKey({ isQueueUnreadable, unsentCount });

  function syncAndSignOut() {
    sync.mutate(undefined, {
      onSuccess(remainingCount) {
        if (remainingCount === 0) signOut.mutate();
      },
    });
  }

  function closeSheet() {
    // The reset also drops `onSuccess`, so a sync that ends later signs nobody out.
    sync.reset();
    signOut.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={mayDiscardChanges}
        title={t(`${textKey}.title`, { count: unsentCount })}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        cancelLabel={t('signOut.cancel')}
        isLoading={sync.isPending || signOut.isPending}
        error={signOut.error}
        onConfirm={mayDiscardChanges ? signOut.mutate : syncAndSignOut}
        onClose={closeSheet}
      />
    </>
  );
}
