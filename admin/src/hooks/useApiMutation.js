import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';

/**
 * Sends a change with `sendRequest(api, variables)`. Most changes affect several resources, so every query on
 * screen is refreshed before `onSuccess` runs. A conflict or a missing record refreshes them too, because they
 * are stale. So does a network error, because the server may have applied the change.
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
      if (error.isConflict || error.isNotFound || error.isNetworkError) queryClient.invalidateQueries();
      onError?.(error);
    },
  });
}
