import { useMutation } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchOwnCircle, saveOwnCircle } from '../services/ownCircle';
import { useUserResource, useUserResourceCache } from './useUserResource';

/** `data` is null for a user who has no circle. */
export function useOwnCircle() {
  return useUserResource('ownCircle', fetchOwnCircle);
}

export function useSaveOwnCircle() {
  const api = useApi();
  const { updateValue } = useUserResourceCache('ownCircle');
  return useMutation({
    mutationFn: (circle) => saveOwnCircle(api, circle),
    onSuccess: (circle) => updateValue(() => circle),
  });
}
