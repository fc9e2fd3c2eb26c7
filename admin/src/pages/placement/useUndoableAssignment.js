import { getErrorMessage } from '@meguri/common/errorMessages';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { useCurrentEvent } from '../../hooks/useEvents';
import { usePendingAssignmentIds, useSpaceAssignment } from '../../hooks/usePlacements';

const UNDO_DURATION_MS = 8000;

/** `assignPlacement(placement, {spaceIds} or {spaceCode})` reports its result in a toast, which offers Undo. */
export function useUndoableAssignment(onAssigned) {
  const { t } = useTranslation();
  const { mutateAsync } = useSpaceAssignment(useCurrentEvent().id, onAssigned);
  const pendingIds = usePendingAssignmentIds();
  const showError = (error) => toast.error(getErrorMessage(error, t));

  async function assignPlacement({ participationId, circleName: name, spaceIds }, destination) {
    if (pendingIds.includes(participationId)) return;
    try {
      const { spaceCode } = await mutateAsync({ participationId, ...destination });
      const message = spaceCode
        ? t('placement.assigned', { name, spaceCode })
        : t('placement.cleared', { name });
      const undoAssignment = () => mutateAsync({ participationId, spaceIds }).catch(showError);
      toast.success(message, {
        duration: UNDO_DURATION_MS,
        action: { label: t('common.undo'), onClick: undoAssignment },
      });
    } catch (error) {
      showError(error);
    }
  }

  return { assignPlacement, pendingIds };
}
