import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { copyIntoDraft, startApplication, updateDraft } from '../services/applications';
import { readStoredDraft, writeStoredDraft } from '../services/draftStorage';
import { getCircleInfo } from '../utils/circleInfo';
import { useApplicationMutation } from './useApplications';
import { useSaveOwnCircle } from './useOwnCircle';
import { useOwnerId, useUserQueryKey } from './useUserQuery';

/** Reads the device's draft once for each mount. `data` is null if there is none, or if it is unreadable. */
export function useStoredDraft(eventId) {
  const userId = useOwnerId();
  const mountId = useId();
  return useQuery({
    queryKey: useUserQueryKey('storedDraft', eventId, mountId),
    queryFn: () => readStoredDraft(userId, eventId).catch(() => null),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/**
 * Writes `draft` to the device whenever its content changes.
 * @param {import('../services/draftStorage').StoredDraft} draft
 */
export function useDraftPersistence(eventId, draft) {
  const userId = useOwnerId();
  const { mutate: writeDraft, isError } = useMutation({
    mutationFn: (newDraft) => writeStoredDraft(userId, eventId, newDraft),
  });
  const serializedDraft = JSON.stringify(draft);

  useEffect(() => writeDraft(JSON.parse(serializedDraft)), [writeDraft, serializedDraft]);
  return { hasWriteFailed: isError };
}

/** Saves `DraftChanges`. The first save creates the application, and the circle if the user has none. */
export function useSaveDraft({ event, circle, application }) {
  const saveCircle = useSaveOwnCircle(getCircleInfo(circle));
  return useApplicationMutation(async (api, changes) => {
    if (!circle && !application) await saveCircle.mutateAsync(changes.snapshot);
    const { id } = application ?? (await startApplication(api, event.id));
    return updateDraft(api, id, changes.termsAccepted ? { ...changes, expectedTerms: event.terms } : changes);
  });
}

/** Takes the ID of a past application. `cutRefusal` is the reason why the last copy left out its cut. */
export function useCopyPastApplication({ event, application }) {
  const [cutRefusal, setCutRefusal] = useState(null);
  const copyMutation = useApplicationMutation(async (api, sourceApplicationId) => {
    const { id } = application ?? (await startApplication(api, event.id));
    const result = await copyIntoDraft(api, id, sourceApplicationId);
    setCutRefusal(result.cutRefusal);
    return result.application;
  });
  return { copyMutation, cutRefusal };
}
