import { pickChangedFields } from '@meguri/common/changedFields';
import { useState } from 'react';

/**
 * Returns a function that picks the fields which a form sends, so that another phone's changes to the rest remain:
 * those that differ from `savedValues`, and those of an earlier attempt, which a lost response may have saved.
 */
export function useEditedFields() {
  const [editedNames] = useState(() => new Set());

  return function pickEditedFields(values, savedValues) {
    for (const name of Object.keys(pickChangedFields(values, savedValues))) editedNames.add(name);
    return Object.fromEntries([...editedNames].map((name) => [name, values[name]]));
  };
}
