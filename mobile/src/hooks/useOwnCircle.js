import { useMutation } from '@tanstack/react-query';
import { useApi } from '../context/SessionContext';
import { fetchOwnCircle, saveOwnCircle } from '../services/ownCircle';
import { removeBlankLinks } from '../utils/circleInfo';
import { useEditedFields } from './useEditedFields';
import { useUserResource, useUserResourceCache } from './useUserResource';

/** `data` is null for a user who has no circle. */
export function useOwnCircle() {
  return useUserResource('ownCircle', fetchOwnCircle);
}

/** `savedValues` are the values that the form shows without edits. */
export function useSaveOwnCircle(savedValues) {
  const api = useApi();
  const pickEditedFields = useEditedFields();
  const { updateValue } = useUserResourceCache('ownCircle');
  return useMutation({
    mutationFn: (values) => saveOwnCircle(api, pickEditedFields(removeBlankLinks(values), savedValues)),
    onSuccess: (circle) => updateValue(() => circle),
  });
}
