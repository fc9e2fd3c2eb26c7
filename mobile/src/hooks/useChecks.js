import { useCallback, useMemo } from 'react';
import { listCheckedChecks } from '../utils/checklist/checklist';
import { useChecklistSelector } from './useChecklist';

/** @typedef {import('../utils/checklist/checklistView').CheckView} CheckView */

const selectChecksById = (view) => view.checksById;

/**
 * @returns {CheckView[] | undefined} By sortOrder; undefined while loading and empty when signed out. A check
 *   keeps its identity until it changes.
 */
export function useChecks(eventId) {
  const checksById = useChecklistSelector(eventId, selectChecksById);
  return useMemo(() => checksById && listCheckedChecks(checksById), [checksById]);
}

/** @returns {CheckView | null} Re-renders only when this check changes. */
export function useCheck(eventId, participationId) {
  const selectCheck = useCallback((view) => view.checksById[participationId], [participationId]);
  return useChecklistSelector(eventId, selectCheck) ?? null;
}

/** @returns {Set<number> | null} Null unless `isEnabled`, and then no check re-renders the caller. */
export function useCheckedParticipationIds(eventId, { isEnabled }) {
  const selectIds = useCallback(
    (view) => (isEnabled ? Object.keys(view.checksById) : undefined),
    [isEnabled],
  );
  const checkedIds = useChecklistSelector(eventId, selectIds);
  return useMemo(() => (isEnabled ? new Set(checkedIds?.map(Number)) : null), [isEnabled, checkedIds]);
}
