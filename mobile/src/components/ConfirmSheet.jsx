import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ErrorNotice from './ErrorNotice';

/** Confirms an action. `title` names its object. The caller closes the sheet once `onConfirm` has succeeded. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet footer={footer} onClose={onClose} {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
