import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { assignSpaces, fetchPlacements } from '../services/placements';

const ASSIGNMENT_KEY = ['spaceAssignment'];

function createQueryKey(eventId, day) {
  return ['placements', eventId, day];
}

export function usePlacements(eventId, day) {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey(eventId, day),
    queryFn: () => fetchPlacements(api, eventId, day),
  });
}

/** Updates the one changed placement in the cache, because a day's list can be megabytes. */
export function useSpaceAssignment(eventId, onAssigned) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: ASSIGNMENT_KEY,
    mutationFn: (assignment) => assignSpaces(api, eventId, assignment),
    onSuccess: async (changed) => {
      const queryKey = createQueryKey(eventId, changed.day);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (placements) =>
        placements?.map((placement) =>
          placement.participationId === changed.participationId ? changed : placement,
        ),
      );
      onAssigned(changed);
    },
    onError: (error) => {
      // Unless a typed code was refused, the list or the layout can be stale, or a response can have been lost.
      if (error.field !== 'spaceCode') queryClient.invalidateQueries();
    },
  });
}

/** Returns the IDs of the participations whose assignment is being saved. */
export function usePendingAssignmentIds() {
  return useMutationState({
    filters: { mutationKey: ASSIGNMENT_KEY, status: 'pending' },
    select: ({ state }) => state.variables.participationId,
  });
}
