import { useQuery } from '@tanstack/react-query';
import { useDataServices } from '../context/DataContext';
import { useChecklistSelector } from './useChecklist';
import { useUserQueryKey } from './useUserQuery';

const selectHasPulled = (view) => view.hasPulled;

/** Follows an event's sync while this phone has never downloaded the user's checks, as after a sign-in. */
export function useFirstSync(eventId) {
  const { syncEngine } = useDataServices();
  const isPending = useChecklistSelector(eventId, selectHasPulled) === false;
  const { error, refetch } = useQuery({
    queryKey: useUserQueryKey('firstSync', eventId),
    queryFn: async () => {
      const result = await syncEngine.joinSync(eventId);
      if (result.error) throw result.error;
      return null;
    },
    enabled: isPending,
  });
  return { isPending, error, refetch };
}
