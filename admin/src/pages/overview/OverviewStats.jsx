import { BookOpenIcon, ClipboardListIcon, MapPinnedIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import FeeStatCards from '../../components/FeeStatCards';
import StatCard from '../../components/StatCard';
import { useCurrentEvent } from '../../hooks/useEvents';
import { useFormat } from '../../hooks/useFormat';
import { sumOverDays } from '../../utils/setupSteps';

/** An event whose circles applied elsewhere has no applications or fees, so it shows its circles instead. */
export default function OverviewStats({ overview }) {
  const { t } = useTranslation();
  const { formatCount } = useFormat();
  const { applicationsEnabled, circleCount } = useCurrentEvent();
  const { submittedUnpaid, paid, accepted, rejected } = overview.applications;
  const applicationCount = submittedUnpaid + paid + accepted + rejected;

  return (
    <div className="grid grid-cols-2 gap-4 xl:auto-cols-fr xl:grid-flow-col">
      {applicationsEnabled || applicationCount > 0 ? (
        <>
          <StatCard
            icon={ClipboardListIcon}
            label={t('applications.title')}
            value={formatCount(applicationCount)}
            caption={t('overview.undecidedCount', { count: paid })}
          />
          <FeeStatCards overview={overview} />
        </>
      ) : (
        <StatCard
          icon={BookOpenIcon}
          label={t('circles.title')}
          value={formatCount(circleCount)}
          caption={t('circles.statuses.published')}
        />
      )}
      <StatCard
        icon={MapPinnedIcon}
        label={t('overview.spacesFilled')}
        value={formatCount(sumOverDays(overview, 'filledSpaceCount'))}
        caption={t('overview.spaceTotal', { spaceCount: sumOverDays(overview, 'spaceCount') })}
      />
    </div>
  );
}
