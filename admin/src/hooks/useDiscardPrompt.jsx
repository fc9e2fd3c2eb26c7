import { useState } from 'react';
import DiscardDialog from '../components/dialogs/DiscardDialog';

/** Returns `requestClose`, which asks before `onClose` while `isDirty`, and the `discardPrompt` to render. */
export function useDiscardPrompt(isDirty, onClose) {
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  return {
    requestClose: () => (isDirty ? setIsPromptOpen(true) : onClose()),
    discardPrompt: isPromptOpen && (
      <DiscardDialog onDiscard={onClose} onClose={() => setIsPromptOpen(false)} />
    ),
  };
}
