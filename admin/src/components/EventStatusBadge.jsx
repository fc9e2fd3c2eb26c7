import { useTranslation } from 'react-i18next';
import Badge from './Badge';

const TONES = { draft: 'warning', published: 'success', finished: 'neutral' };

export default function EventStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]}>{t(`events.statuses.${status}`)}</Badge>;
}
