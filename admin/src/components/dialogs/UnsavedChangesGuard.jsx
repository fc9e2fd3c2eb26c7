import { useBeforeUnload, useBlocker } from 'react-router';
import DiscardDialog from './DiscardDialog';

/** While `isDirty`, asks before a navigation, a reload or the closing of the tab. */
export default function UnsavedChangesGuard({ isDirty }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => isDirty && currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload((unloadEvent) => {
    if (isDirty) unloadEvent.preventDefault();
  });
  return blocker.state === 'blocked' && <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
