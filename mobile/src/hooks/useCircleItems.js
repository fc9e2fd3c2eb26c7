import { useCallback } from 'react';
import { useChecklistSelector } from './useChecklist';

const NO_ITEMS = [];

/**
 * @returns {import('../utils/checklist/checklistView').ShoppingItemView[]} The shopping items of one
 *   participation. Re-renders only when they change.
 */
export function useCircleItems(eventId, participationId) {
  const selectItems = useCallback(
    (view) => view.items.filter((item) => item.participationId === participationId),
    [participationId],
  );
  return useChecklistSelector(eventId, selectItems) ?? NO_ITEMS;
}
