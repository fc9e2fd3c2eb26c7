import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import { useFormat } from '../../hooks/useFormat';

const BARS = [
  { status: 'draft', countName: 'draft', className: 'bg-text-secondary' },
  { status: 'submitted_unpaid', countName: 'submittedUnpaid', className: 'bg-map-pending' },
  { status: 'paid', countName: 'paid', className: 'bg-map-selection' },
  { status: 'accepted', countName: 'accepted', className: 'bg-brand' },
  { status: 'rejected', countName: 'rejected', className: 'bg-danger' },
  { status: 'cancelled', countName: 'cancelled', className: 'bg-text-secondary' },
];

/** @param {{counts: import('@meguri/common/schema').OverviewApplications}} props */
export default function ApplicationsByStatusCard({ counts }) {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const totalCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return (
    <Card title={t('overview.byStatus')}>
      {BARS.map(({ status, countName, className }) => (
        <ProgressBar
          key={status}
          label={t(`applications.statuses.${status}`)}
          value={counts[countName]}
          max={totalCount}
          valueText={formatCount(counts[countName])}
          barClassName={className}
        />
      ))}
    </Card>
  );
}
