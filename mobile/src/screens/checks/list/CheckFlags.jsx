import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';

export default function CheckFlags({ check, isWithdrawn, isBlocked }) {
  const { t } = useTranslation();
  return (
    <>
      {isWithdrawn && <Badge tone="danger" icon="x-circle" label={t('checks.withdrawn')} />}
      {isBlocked && <Badge tone="neutral" icon="slash" label={t('common.blocked')} />}
      {Boolean(check.previousSpaceCode) && (
        <Badge tone="warning" icon="corner-up-right" label={t('checks.moved')} />
      )}
    </>
  );
}
