import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useSignOut } from '../../hooks/useAuthentication';
import { useUserData } from '../../hooks/useUserData';

/** Sends the queued changes before signing out, and asks a second time if some remain unsent. */
export default function SignOutButton() {
  const { t } = useTranslation();
  const { syncAllEvents } = useUserData();
  const sync = useMutation({ mutationFn: syncAllEvents });
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = sync.data ?? 0;
  const hasUnsentChanges = unsentCount > 0;
  const textKey = hasUnsentChanges ? 'signOut.unsent' : 'signOut.question';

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
        isDestructive={hasUnsentChanges}
        title={t(`${textKey}.title`, { count: unsentCount })}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        cancelLabel={t('signOut.cancel')}
        isLoading={sync.isPending || signOut.isPending}
        error={sync.error ?? signOut.error}
        onConfirm={hasUnsentChanges ? signOut.mutate : syncAndSignOut}
        onClose={closeSheet}
      />
    </>
  );
}
