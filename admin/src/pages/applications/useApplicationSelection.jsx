import { useState } from 'react';

/** The paid applications that are selected for a decision. The selection persists across pages and filters. */
export function useApplicationSelection() {
  const [applications, setApplications] = useState([]);
  const selectedIds = new Set(applications.map(({ id }) => id));

  function setSelected(changedApplications, isSelected) {
    const changedIds = new Set(changedApplications.map(({ id }) => id));
    const unchanged = applications.filter(({ id }) => !changedIds.has(id));
    setApplications(isSelected ? [...unchanged, ...changedApplications] : unchanged);
  }

  return {
    applications,
    isSelected: ({ id }) => selectedIds.has(id),
    setSelected,
    replaceSelection: setApplications,
  };
}

export function createSelectionColumn({ isSelected, setSelected }, pageApplications, t) {
  const paidApplications = pageApplications.filter(({ status }) => status === 'paid');
  const hasPaid = paidApplications.length > 0;
  return {
    isNarrow: true,
    header: (
      <input
        type="checkbox"
        className="block"
        aria-label={t('applications.selectPage')}
        disabled={!hasPaid}
        checked={hasPaid && paidApplications.every(isSelected)}
        onChange={({ target }) => setSelected(paidApplications, target.checked)}
      />
    ),
    render: (application) =>
      application.status === 'paid' && (
        <input
          type="checkbox"
          className="block"
          aria-label={application.snapshot.name}
          checked={isSelected(application)}
          onChange={({ target }) => setSelected([application], target.checked)}
        />
      ),
  };
}
