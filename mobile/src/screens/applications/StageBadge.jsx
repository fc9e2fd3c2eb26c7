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

export default function StageBadge({ application, style }) {
  const { t } = useTranslation();
  const stage = getApplicationStage(application);
  return (
    <Badge
      tone={TONE_BY_STAGE[stage]}
      label={t(`applications.stages.${stage}`)}
      numberOfLines={2}
      style={style}
    />
  );
}
