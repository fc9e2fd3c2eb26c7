import { pickChangedFields } from '@meguri/common/changedFields';
import { parseInteger } from '@meguri/common/validationRules';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { useInputDraft } from '../../hooks/useInputDraft';
import { useShoppingActions } from '../../hooks/useShoppingItems';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import IconButton from '../IconButton';
import Notice from '../Notice';
import ShoppingItemFields from './ShoppingItemFields';

/** Edits `item`, or adds it if it has no `id`. Input that was neither saved nor discarded is restored. */
export default function ShoppingItemSheet({ item, onClose, ...formProps }) {
  const [draft, setDraft] = useInputDraft(`shoppingItem.${item.participationId}.${item.id ?? 'new'}`);

  function closeSheet() {
    setDraft(null);
    onClose();
  }

  if (draft === undefined) return null;
  return (
    <ItemFormSheet {...formProps} item={item} draft={draft} onDraftChange={setDraft} onClose={closeSheet} />
  );
}

function ItemFormSheet({ eventId, item, draft, onDraftChange, onClose }) {
  const { t } = useTranslation();
  const { addItem, updateItem, removeItem } = useShoppingActions(eventId);
  const newItemId = useIdempotencyKey();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { title, priceYen, quantity, status = 'planned' } = item;
  const savedValues = { title, priceText: priceYen > 0 ? String(priceYen) : '', quantity, status };
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { ...savedValues, ...draft },
  });
  const { isSubmitting, errors } = formState;
  const formValues = useWatch({ control });
  const changes = pickChangedFields(formValues, savedValues);
  const isDirty = Object.keys(changes).length > 0;
  const isNew = item.id === undefined;
  if (isConfirmingDiscard && !isDirty) setIsConfirmingDiscard(false);

  const storeDraft = useEffectEvent(() => onDraftChange(isDirty ? changes : null));
  useEffect(() => storeDraft(), [formValues]);

  async function saveItem({ priceText, ...values }) {
    const fields = { ...values, title: values.title.trim(), priceYen: parseInteger(priceText || '0') };
    // While the sheet was open, another phone may have changed an untouched field or removed the item.
    const isStored = isNew
      ? await addItem({ ...item, ...fields }, newItemId)
      : await updateItem(item.id, { ...pickChangedFields(fields, item), deleted: false });
    if (isStored) onClose();
    else setError('root', { message: t('shopping.saveFailed') });
  }

  function handleRemove() {
    onClose();
    removeItem(item.id);
  }

  const footer = (
    <>
      {errors.root && <Notice tone="danger" icon="alert-circle" message={errors.root.message} />}
      {isConfirmingDiscard && (
        <Notice
          tone="warning"
          message={t('shopping.unsaved')}
          actionLabel={t('shopping.discard')}
          onAction={onClose}
        />
      )}
      <View style={styles.buttons}>
        {!isNew && (
          <IconButton icon="trash-2" color="danger" label={t('shopping.removeItem')} onPress={handleRemove} />
        )}
        <Button
          label={t(isNew ? 'shopping.addToList' : 'common.save')}
          isLoading={isSubmitting}
          style={styles.saveButton}
          onPress={handleSubmit(saveItem)}
        />
      </View>
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t(isNew ? 'shopping.addItem' : 'shopping.editItem')}
      footer={footer}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <ShoppingItemFields control={control} isNew={isNew} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  saveButton: { flex: 1 },
});
