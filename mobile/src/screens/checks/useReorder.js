import isDeepEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useCheckActions } from '../../hooks/useCheckActions';

/** Returns a function that stores a new order of `checks` and offers Undo. It resolves to whether the order changed. */
export function useReorder(eventId, checks) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { reorderChecks } = useCheckActions(eventId);

  return async function applyOrder(
    participationIds,
    { message = t('checks.reordered'), unchangedMessage } = {},
  ) {
    const previousIds = checks.map((check) => check.participationId);
    if (isDeepEqual(participationIds, previousIds)) {
      if (unchangedMessage) showToast({ message: unchangedMessage });
      return false;
    }
    if (!(await reorderChecks(participationIds))) return false;
    showToast({ message, actionLabel: t('common.undo'), onAction: () => reorderChecks(previousIds) });
    return true;
  };
}
