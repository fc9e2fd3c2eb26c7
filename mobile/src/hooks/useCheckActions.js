import { useMemo } from 'react';
import { useToast } from '../context/ToastContext';
import { i18n } from '../locales';
import { planCheck, planCheckUpdate, planReorder } from '../utils/checklist/changes';
import { clearKnownSpaceCode } from '../utils/checklist/checklistView';
import { clearRejections } from '../utils/checklist/editQueue';
import { useChecklistWriter } from './useChecklist';
import { useRequireChecklist } from './useRequireChecklist';

/** The actions are stable. Each resolves to true once stored, or to false after an error toast or a dismissed Sign in. */
export function useCheckActions(eventId) {
  const { applyAction, updateChecklist } = useChecklistWriter(eventId);
  const requireChecklist = useRequireChecklist(eventId);
  const { showToast } = useToast();

  return useMemo(() => {
    async function checkCircle(participationId, colorLabel) {
      if (!(await requireChecklist())) return false;
      return applyAction((records) => planCheck(records, participationId, { colorLabel }));
    }

    async function uncheckCircle(participationId) {
      let check;
      const isStored = await applyAction((records) => {
        check = records.checks[participationId];
        return check ? planCheckUpdate(records, participationId, { checked: false }) : [];
      });
      if (!isStored || !check?.checked) return isStored;

      const { colorLabel, sortOrder } = check;
      showToast({
        message: i18n.t('dataActions.unchecked'),
        actionLabel: i18n.t('common.undo'),
        onAction: () =>
          applyAction((records) => planCheck(records, participationId, { colorLabel, sortOrder })),
      });
      return true;
    }

    return {
      checkCircle,
      uncheckCircle,
      updateCheck: (participationId, { colorLabel, memo, visited }) =>
        applyAction((records) => planCheckUpdate(records, participationId, { colorLabel, memo, visited })),
      reorderChecks: (participationIds) => applyAction((records) => planReorder(records, participationIds)),
      retryCheck: (participationId) =>
        updateChecklist((checklist) => clearRejections(checklist, participationId)),
      acknowledgeMove: (participationId) =>
        updateChecklist((checklist) => clearKnownSpaceCode(checklist, participationId)),
    };
  }, [applyAction, updateChecklist, requireChecklist, showToast]);
}
