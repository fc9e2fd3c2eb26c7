import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import { useFormat } from '../../hooks/useFormat';
import { joinCaption } from '../../utils/text';

/** @param {{days: import('@meguri/common/schema').OverviewDay[]}} props */
export default function SpacesByDayCard({ days }) {
  const { t } = useTranslation();
  const { formatDay, formatCount } = useFormat();
  return (
    <Card title={t('overview.spacesByDay')}>
      {days.map(({ day, circleCount, filledSpaceCount, spaceCount }) => (
        <ProgressBar
          key={day}
          label={joinCaption(formatDay(day), t('common.circleCount', { count: circleCount }))}
          value={filledSpaceCount}
          max={spaceCount}
          valueText={`${formatCount(filledSpaceCount)} / ${formatCount(spaceCount)}`}
        />
      ))}
    </Card>
  );
}
