import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';

/**
 * Sends a change with `sendRequest(api, variables)`. Most changes affect several resources, so every query on
 * screen is refreshed before `onSuccess` runs. A conflict or a missing record refreshes them too: it means
 * that they are stale.
 */
export function useApiMutation(sendRequest, { onSuccess, onError } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: async (result, variables) => {
      await queryClient.invalidateQueries();
      onSuccess?.(result, variables);
    },
    onError: (error) => {
      if (error.isConflict || error.isNotFound) queryClient.invalidateQueries();
      onError?.(error);
    },
  });
}
