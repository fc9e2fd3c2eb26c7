import { getCircleName } from '../../utils/applications';

/** Creates the table column with a checkbox for each paid application. */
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
    renderCell: (application) =>
      application.status === 'paid' && (
        <input
          type="checkbox"
          className="block"
          aria-label={getCircleName(application, t)}
          checked={isSelected(application)}
          onChange={({ target }) => setSelected([application], target.checked)}
        />
      ),
  };
}
