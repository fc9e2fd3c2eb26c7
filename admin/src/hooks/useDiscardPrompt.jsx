import { useState } from 'react';
import { flushSync } from 'react-dom';
import DiscardDialog from '../components/dialogs/DiscardDialog';
import UnsavedChangesGuard from '../components/dialogs/UnsavedChangesGuard';

/**
 * Returns `requestClose`, which asks before `onClose` while `isDirty`, and the `discardPrompt` to render, which
 * also asks before the page is left.
 */
export function useDiscardPrompt(isDirty, onClose) {
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function discardChanges() {
    // A closing dialog cannot return the focus to the page while the prompt is still open above it.
    flushSync(() => setIsPromptOpen(false));
    onClose();
  }

  return {
    requestClose: () => (isDirty ? setIsPromptOpen(true) : onClose()),
    discardPrompt: (
      <>
        {isPromptOpen && <DiscardDialog onDiscard={discardChanges} onClose={() => setIsPromptOpen(false)} />}
        <UnsavedChangesGuard isDirty={isDirty} />
      </>
    ),
  };
}
