import { useQuery, useQueryClient } from '@tanstack/react-query';
import isDeepEqual from 'fast-deep-equal';
import { runInBackground } from '../services/backgroundTask';
import { readInputDraft, writeInputDraft } from '../services/draftStorage';
import { useOwnerId, useUserQueryKey } from './useUserQuery';

/**
 * Keeps the user's unsaved input on the device until sign-out, so that it survives unmounting and restarts.
 * @returns {[unknown, (draft: unknown) => void]} The draft is undefined while loading, and null if there is none.
 *   The setter also works after unmounting.
 */
export function useInputDraft(inputName) {
  const userId = useOwnerId();
  const queryClient = useQueryClient();
  const queryKey = useUserQueryKey('inputDraft', inputName);
  const { data: draft } = useQuery({
    queryKey,
    queryFn: () => readInputDraft(userId, inputName).catch(() => null),
    staleTime: Infinity,
    // On a full disk the cache holds the only copy.
    gcTime: Infinity,
  });

  function setDraft(newDraft) {
    if (isDeepEqual(newDraft, queryClient.getQueryData(queryKey))) return;
    queryClient.setQueryData(queryKey, newDraft);
    runInBackground(writeInputDraft(userId, inputName, newDraft));
  }

  return [draft, setDraft];
}
