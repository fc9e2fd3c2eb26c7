import { useCallback } from 'react';
import { FIRST_SYNC_TIMEOUT_MS } from '../constants/timeouts';
import { useDataServicesGetter } from '../context/DataContext';
import { useRequireSignIn } from '../context/SignInPromptContext';

async function waitForSync(syncEngine, eventId) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, FIRST_SYNC_TIMEOUT_MS);
  });
  await Promise.race([syncEngine.syncEvent(eventId), timeout]);
  clearTimeout(timer);
}

/**
 * Returns a stable function that resolves to whether the event's checklist can be edited, after Sign in if necessary.
 * A sign-in is followed by a sync, so that the edit does not overwrite the color or order of the account's checks.
 */
export function useRequireChecklist(eventId) {
  const getServices = useDataServicesGetter();
  const requireSignIn = useRequireSignIn();

  return useCallback(async () => {
    if (getServices().userId) return true;
    if (!(await requireSignIn())) return false;
    await waitForSync(getServices().syncEngine, eventId);
    return true;
  }, [eventId, getServices, requireSignIn]);
}
