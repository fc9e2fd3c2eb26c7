import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchOwnCircle, saveOwnCircle } from '../services/ownCircle';
import { useUserQuery, useUserQueryKey } from './useUserQuery';

function useOwnCircleKey() {
  return useUserQueryKey('ownCircle');
}

/** `data` is null for a user who has no circle. */
export function useOwnCircle() {
  return useUserQuery(useOwnCircleKey(), fetchOwnCircle);
}

export function useSaveOwnCircle() {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = useOwnCircleKey();
  return useMutation({
    mutationFn: (circle) => saveOwnCircle(api, circle),
    onSuccess: (circle) => queryClient.setQueryData(queryKey, circle),
  });
}
