import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useToast } from '../context/ToastContext';
import { i18n } from '../locales';
import { planItemAddition, planItemRestoration, planItemUpdate } from '../utils/checklist/changes';
import { clearRejections } from '../utils/checklist/editQueue';
import { useChecklistSelector, useChecklistWriter } from './useChecklist';
import { useRequireChecklist } from './useRequireChecklist';

const selectItems = (view) => view.items;

/**
 * @returns {import('../utils/checklist/checklistView').ShoppingItemView[] | undefined} Undefined while loading.
 *   The items of an unchecked circle are included, so that checking it again restores them.
 */
export function useShoppingItems(eventId) {
  return useChecklistSelector(eventId, selectItems);
}

/** The actions are stable. Each resolves to true once stored, or to false after an error toast or a dismissed Sign in. */
export function useShoppingActions(eventId) {
  const { applyAction, updateChecklist } = useChecklistWriter(eventId);
  const requireChecklist = useRequireChecklist(eventId);
  const { showToast } = useToast();

  return useMemo(() => {
    /**
     * @param {{participationId: number, productId?: number, title: string, priceYen: number, quantity?: number}} item
     * @param {string} [itemId] A second call with the same ID overwrites the item that the first one created.
     */
    async function addItem(item, itemId = randomUUID()) {
      if (!(await requireChecklist())) return false;
      return applyAction((records) => planItemAddition(records, itemId, item));
    }

    async function removeItem(itemId) {
      let item;
      const isStored = await applyAction((records) => {
        item = records.items[itemId];
        return planItemUpdate(records, itemId, { deleted: true });
      });
      if (!isStored || !item || item.deleted) return isStored;

      showToast({
        message: i18n.t('dataActions.itemRemoved', { title: item.title }),
        actionLabel: i18n.t('common.undo'),
        onAction: () => applyAction((records) => planItemRestoration(records, item)),
      });
      return true;
    }

    return {
      addItem,
      removeItem,
      updateItem: (itemId, fields) => applyAction((records) => planItemUpdate(records, itemId, fields)),
      retryItem: (itemId) => updateChecklist((checklist) => clearRejections(checklist, itemId)),
    };
  }, [applyAction, updateChecklist, requireChecklist, showToast]);
}
