import { useLayoutEffect, useRef } from 'react';
import { pickChangedFields } from '../utils/changedFields';

/**
 * For a `form` that opens with stored data: when a refresh changes `savedValues`, updates the fields that the user
 * has not edited. Otherwise saving would revert the changes of another phone.
 */
export function useRefreshedValues(form, savedValues) {
  const previousValuesRef = useRef(savedValues);

  useLayoutEffect(() => {
    const refreshedFields = Object.entries(pickChangedFields(savedValues, previousValuesRef.current));
    if (refreshedFields.length === 0) return;
    const editedFields = pickChangedFields(form.getValues(), previousValuesRef.current);
    previousValuesRef.current = savedValues;

    for (const [name, value] of refreshedFields) {
      if (!(name in editedFields)) form.setValue(name, value);
    }
    form.resetDefaultValues(savedValues);
  }, [form, savedValues]);
}
