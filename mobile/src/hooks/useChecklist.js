import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getChecklistKey } from '../context/data/queryKeys';
import { useDataServices, useDataServicesGetter } from '../context/DataContext';
import { useToast } from '../context/ToastContext';
import { useEventSubscription } from './useLiveUpdates';

const SIGNED_OUT_VIEW = { checksById: {}, items: [] };

function useChecklistQuery(eventId, select) {
  const { userId, checklistStore } = useDataServices();
  useEventSubscription(eventId);

  return useQuery({
    queryKey: getChecklistKey(userId, eventId),
    queryFn: () => checklistStore.getView(eventId),
    enabled: userId !== null,
    initialData: userId ? undefined : SIGNED_OUT_VIEW,
    staleTime: Infinity,
    select,
  });
}

/** Returns a part of an event's checklist view, and re-renders only when that part changes. */
export function useChecklistSelector(eventId, select) {
  return useChecklistQuery(eventId, select).data;
}

/** Returns why an event's checklist could not be read from the device, and a function that reads it again. */
export function useChecklistError(eventId) {
  const { error, refetch } = useChecklistQuery(eventId);
  return { error, refetch };
}

/** Both functions are stable. They resolve to true once stored, or show the error and resolve to false. */
export function useChecklistWriter(eventId) {
  const getServices = useDataServicesGetter();
  const { showErrorToast } = useToast();

  return useMemo(() => {
    async function commitEdit(writeToStore) {
      const { userId, checklistStore, syncEngine } = getServices();
      // An Undo toast can outlive its session.
      if (!userId) return false;
      try {
        await writeToStore(checklistStore);
      } catch (error) {
        showErrorToast(error);
        return false;
      }
      syncEngine.syncEvent(eventId);
      return true;
    }

    return {
      applyAction: (planChanges) => commitEdit((store) => store.applyAction(eventId, planChanges)),
      updateChecklist: (transformChecklist) =>
        commitEdit((store) => store.updateChecklist(eventId, transformChecklist)),
    };
  }, [eventId, getServices, showErrorToast]);
}
