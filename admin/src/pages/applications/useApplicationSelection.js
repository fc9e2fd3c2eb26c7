import { useState } from 'react';
import { useDecidedIds } from '../../hooks/useApplications';

/**
 * The paid applications that are selected for a decision. The selection persists across pages and filters.
 * Whenever the list reloads, at `listUpdatedAt`, it loses those that any organizer has decided.
 */
export function useApplicationSelection(eventId, listUpdatedAt) {
  const [checkedApplications, setCheckedApplications] = useState([]);
  const checkedIds = checkedApplications.map(({ id }) => id);
  const decidedIds = new Set(useDecidedIds(eventId, checkedIds, listUpdatedAt));
  const applications = checkedApplications.filter(({ id }) => !decidedIds.has(id));
  const selectedIds = new Set(applications.map(({ id }) => id));

  function setSelected(changedApplications, isSelected) {
    const changedIds = new Set(changedApplications.map(({ id }) => id));
    const unchanged = applications.filter(({ id }) => !changedIds.has(id));
    setCheckedApplications(isSelected ? [...unchanged, ...changedApplications] : unchanged);
  }

  return {
    applications,
    isSelected: ({ id }) => selectedIds.has(id),
    setSelected,
    replaceSelection: setCheckedApplications,
  };
}
