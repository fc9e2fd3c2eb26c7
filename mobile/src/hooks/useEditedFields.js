import { createEditedFieldPicker } from '@meguri/common/changedFields';
import { useState } from 'react';

/** Returns one result of `createEditedFieldPicker` per mounted form. */
export function useEditedFields() {
  const [pickEditedFields] = useState(createEditedFieldPicker);
  return pickEditedFields;
}
