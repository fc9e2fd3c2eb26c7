import { useTranslation } from 'react-i18next';
import { useUnblockUser } from '../hooks/useBlocks';
import Button from './Button';

export default function UnblockButton({ userId, name, style }) {
  const { t } = useTranslation();
  const unblock = useUnblockUser();
  return (
    <Button
      variant="secondary"
      isCompact
      label={t('blocks.unblock')}
      aria-label={t('blocks.unblockUser', { name })}
      isLoading={unblock.isPending}
      style={style}
      onPress={() => unblock.mutate({ userId, name })}
    />
  );
}
