import { useState } from 'react';
import DiscardDialog from '../components/dialogs/DiscardDialog';

/** Returns `requestClose`, which asks before `onClose` while `isDirty`, and the `discardPrompt` to render. */
export function useDiscardPrompt(isDirty, onClose) {
  const [isAsking, setIsAsking] = useState(false);
  return {
    requestClose: () => (isDirty ? setIsAsking(true) : onClose()),
    discardPrompt: isAsking && <DiscardDialog onDiscard={onClose} onClose={() => setIsAsking(false)} />,
  };
}
