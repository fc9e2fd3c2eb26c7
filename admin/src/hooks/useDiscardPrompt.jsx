import { useState } from 'react';
import DiscardDialog from '../components/dialogs/DiscardDialog';
import UnsavedChangesGuard from '../components/dialogs/UnsavedChangesGuard';

/**
 * Returns `requestClose`, which asks before `onClose` while `isDirty`, and the `discardPrompt` to render, which
 * also asks before the page is left.
 */
export function useDiscardPrompt(isDirty, onClose) {
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return {
    requestClose: () => (isDirty ? setIsPromptOpen(true) : onClose()),
    discardPrompt: (
      <>
        {isPromptOpen && <DiscardDialog onDiscard={onClose} onClose={() => setIsPromptOpen(false)} />}
        <UnsavedChangesGuard isDirty={isDirty} />
      </>
    ),
  };
}
