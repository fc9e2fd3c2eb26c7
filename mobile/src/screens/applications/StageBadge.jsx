import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import { getApplicationStage } from '../../utils/applications/stage';

const TONE_BY_STAGE = {
  draft: 'neutral',
  unpaid: 'warning',
  overdue: 'danger',
  waiting: 'neutral',
  paid: 'success',
  accepted: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

/** With `isOnGreen`, a success badge is white, because its own tint is green too. */
export default function StageBadge({ application, isOnGreen = false, style }) {
  const { t } = useTranslation();
  const stage = getApplicationStage(application);
  const tone = TONE_BY_STAGE[stage];
  return (
    <Badge
      tone={isOnGreen && tone === 'success' ? 'onGreen' : tone}
      label={t(`applications.stages.${stage}`)}
      numberOfLines={2}
      style={style}
    />
  );
}
