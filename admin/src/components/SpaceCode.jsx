import { useTranslation } from 'react-i18next';
import Badge from './Badge';

export default function SpaceCode({ code }) {
  const { t } = useTranslation();
  if (!code) return <Badge tone="warning">{t('common.unplaced')}</Badge>;
  return <span className="font-display font-semibold">{code}</span>;
}
